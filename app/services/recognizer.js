import { createModelRecognizer } from './createModelRecognizer';
import * as itemModel from '../../modules/item-recognizer';
import { readText } from '../../modules/label-detector';

/**
 * @typedef {object} RecognizedItem
 * @property {string} name
 * @property {string|null} brand
 * @property {number} quantity
 * @property {number} confidence From 0 to 1.
 *
 * Both functions take the URI of an upright JPEG from the PhotoStore.
 *
 * @typedef {object} Recognizer
 * @property {(fileUri: string, locale: 'en'|'es') => Promise<{items: RecognizedItem[]}>} recognize
 *   Every item is valid for the store. Rejects with a code in utils/capture/getRecognitionNotice.js.
 * @property {(fileUri: string) => Promise<{text: string, boundingBox: object|null}>} readLabel Uses
 *   text recognition alone, so it needs no language model. `text` is empty when nothing was read.
 */
export function createRecognizer() {
  return createModelRecognizer({ itemModel, readText, logger: console });
}
