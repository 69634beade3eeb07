import * as Print from 'expo-print';

import { createPrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    async move() {}
  },
}));

const A4_JOB = { html: '<p>B001</p>', widthMm: 210, heightMm: 297, fileName: 'labels.pdf' };

beforeEach(() => {
  Print.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

test('renders A4 at its size in whole points', async () => {
  await createPrinter().createPdf(A4_JOB);
  expect(Print.printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('returns a cache file with the given fileName', async () => {
  expect(await createPrinter().createPdf(A4_JOB)).toBe('file:///cache/labels.pdf');
});

test('rejects with PDF_FAILED when rendering fails', async () => {
  Print.printToFileAsync.mockRejectedValue(new Error('No space left'));
  await expect(createPrinter().createPdf(A4_JOB)).rejects.toMatchObject({ code: 'PDF_FAILED' });
});

test('resolves when the user closes the iOS print dialog', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(createPrinter().printPdf('file:///labels.pdf')).resolves.toBeUndefined();
});

test('rejects with PRINT_FAILED when the print job fails', async () => {
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(createPrinter().printPdf('file:///labels.pdf')).rejects.toMatchObject({
    code: 'PRINT_FAILED',
  });
});
