import { buildRecognitionPrompt, isEmptyAnswer } from '../utils/capture/buildRecognitionPrompt';
import { dropUnsupportedBrands } from '../utils/capture/dropUnsupportedBrands';
import { findLabelText } from '../utils/capture/findLabelText';
import { parseModelOutput } from '../utils/capture/parseModelOutput';
import { createError } from '../utils/errors/createError';

const ERROR_CODE_BY_MODEL_STATUS = {
  unsupported: 'RECOGNITION_UNSUPPORTED',
  disabled: 'RECOGNITION_DISABLED',
  downloadable: 'RECOGNITION_DOWNLOADING',
  downloading: 'RECOGNITION_DOWNLOADING',
};

/**
 * Builds the Recognizer (see recognizer.js) from the functions of modules/item-recognizer and the
 * `readText` of modules/label-detector.
 */
export function createModelRecognizer({ itemModel, readText, logger }) {
  async function requireModel(locale) {
    const status = await itemModel.getModelStatus(locale);
    if (status === 'available') return;
    if (status === 'downloadable') {
      itemModel.downloadModel().catch((error) => logger.warn('The model download failed', error));
    }
    throw createError(ERROR_CODE_BY_MODEL_STATUS[status], `The model status is ${status}`);
  }

  /** Items are still worth listing without their brands, so a failure here is not fatal. */
  async function readPackagingTexts(fileUri) {
    try {
      return (await readText(fileUri)).lines.map((line) => line.text);
    } catch (error) {
      logger.warn(`Reading the text of ${fileUri} failed`, error);
      return [];
    }
  }

  return {
    async recognize(fileUri, locale) {
      await requireModel(locale);
      const packagingTexts = await readPackagingTexts(fileUri);
      const prompt = buildRecognitionPrompt(locale, packagingTexts);
      const output = await itemModel.describeImage(fileUri, prompt);
      if (isEmptyAnswer(output)) return { items: [] };

      const items = parseModelOutput(output);
      if (items.length === 0) {
        const message = `The model answered with ${output.length} characters and no list`;
        throw createError('RECOGNITION_REFUSED', message);
      }
      return { items: dropUnsupportedBrands(items, packagingTexts) };
    },
    readLabel: async (fileUri) => findLabelText(await readText(fileUri)),
  };
}
