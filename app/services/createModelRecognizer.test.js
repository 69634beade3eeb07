import { createModelRecognizer } from './createModelRecognizer';
import { createFakeLogger } from '../../test/fakes/basicFakes';

const FILE_URI = 'file:///photos/bin.jpg';

function buildRecognizer({ status = 'available', output = '', texts = [] }) {
  const itemModel = {
    getModelStatus: async () => status,
    downloadModel: jest.fn(async () => {}),
    describeImage: jest.fn(async () => output),
  };
  const readText = jest.fn(async () => ({
    imageSize: { width: 100, height: 100 },
    lines: texts.map((text) => ({ text, boundingBox: { x: 20, y: 40, width: 60, height: 20 } })),
  }));
  const recognizer = createModelRecognizer({ itemModel, readText, logger: createFakeLogger() });
  return { recognizer, itemModel, readText };
}

test('keeps only the brands that the packaging shows', async () => {
  const output = 'Boots | Sorel | 2 | 0.9\nGloves | Nike | 1 | 0.9';
  const { recognizer } = buildRecognizer({ output, texts: ['SOREL'] });

  const { items } = await recognizer.recognize(FILE_URI, 'en');

  expect(items.map((item) => item.brand)).toEqual(['Sorel', null]);
});

test('gives the model the language and the packaging text', async () => {
  const { recognizer, itemModel } = buildRecognizer({ texts: ['SOREL'] });

  await recognizer.recognize(FILE_URI, 'es');

  expect(itemModel.describeImage).toHaveBeenCalledWith(
    FILE_URI,
    expect.stringMatching(/Spanish.*SOREL/s),
  );
});

test('lists the items although text recognition fails', async () => {
  const { recognizer, readText } = buildRecognizer({ output: 'Boots | - | 2 | 0.9' });
  readText.mockRejectedValue(new Error('Vision failed'));

  expect((await recognizer.recognize(FILE_URI, 'en')).items).toHaveLength(1);
});

test('returns no items for an empty bin', async () => {
  const { recognizer } = buildRecognizer({ output: 'None.' });

  expect(await recognizer.recognize(FILE_URI, 'en')).toEqual({ items: [] });
});

test('reports an answer without a list as a refusal', async () => {
  const { recognizer } = buildRecognizer({ output: 'Lo siento, no puedo ayudarte con eso.' });

  await expect(recognizer.recognize(FILE_URI, 'es')).rejects.toMatchObject({
    code: 'RECOGNITION_REFUSED',
  });
});

test.each([
  ['unsupported', 'RECOGNITION_UNSUPPORTED'],
  ['disabled', 'RECOGNITION_DISABLED'],
  ['downloading', 'RECOGNITION_DOWNLOADING'],
])('rejects the model status %s with %s', async (status, code) => {
  const { recognizer } = buildRecognizer({ status });

  await expect(recognizer.recognize(FILE_URI, 'en')).rejects.toMatchObject({ code });
});

test('starts the download of a downloadable model', async () => {
  const { recognizer, itemModel } = buildRecognizer({ status: 'downloadable' });

  await expect(recognizer.recognize(FILE_URI, 'en')).rejects.toMatchObject({
    code: 'RECOGNITION_DOWNLOADING',
  });
  expect(itemModel.downloadModel).toHaveBeenCalledTimes(1);
});

test('reads a label on a device without the model', async () => {
  const { recognizer } = buildRecognizer({ status: 'unsupported', texts: ['xmas'] });

  expect((await recognizer.readLabel(FILE_URI)).text).toBe('XMAS');
});
