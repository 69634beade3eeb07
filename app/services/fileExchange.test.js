import { File, Paths } from 'expo-file-system';

import { createFileExchange } from './fileExchange';

const fileExchange = createFileExchange();

async function pickBytes(bytes) {
  const source = new File(Paths.document, 'source.zip');
  source.write(Uint8Array.from(bytes));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: source });
  return { source, file: await fileExchange.pickFile() };
}

test('resolves to null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: true, result: null });
  expect(await fileExchange.pickFile()).toBeNull();
});

test('reads ranges of a picked file in any order', async () => {
  const { file } = await pickBytes([1, 2, 3, 4, 5]);
  const ranges = [await file.readBytes(3, 2), await file.readBytes(0, 1)];
  expect(ranges.map((range) => Array.from(range))).toEqual([[4, 5], [1]]);
});

test('keeps the user’s file when the picked file is released', async () => {
  const { source, file } = await pickBytes([1]);
  await file.readBytes(0, 1);
  file.release();
  expect(source.exists).toBe(true);
});

test('writes chunks to one file', async () => {
  const uri = await fileExchange.writeFile('export.csv', (writeBytes) => {
    writeBytes(Uint8Array.of(1, 2));
    writeBytes(Uint8Array.of(3));
  });
  expect(Array.from(await new File(uri).bytes())).toEqual([1, 2, 3]);
});

test('removes a partly written file', async () => {
  const uri = await fileExchange.writeFile('backup.zip', () => {});
  const result = fileExchange.writeFile('backup.zip', () => Promise.reject(new Error('Cancelled')));
  await expect(result).rejects.toThrow('Cancelled');
  expect(new File(uri).exists).toBe(false);
});
