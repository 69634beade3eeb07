const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };
const EMPTY_ANSWER = 'NONE';
/** The model's context is about 4,000 tokens, and a photo of a manual could fill it. */
const MAX_PACKAGING_TEXT_LENGTH = 600;

/**
 * Asks for one line per item, because it takes a third of the tokens of JSON and a cut-off answer
 * loses only its last line. `packagingTexts` are the lines that text recognition read in the photo.
 */
export function buildRecognitionPrompt(locale, packagingTexts) {
  const packagingText = packagingTexts.join('; ').slice(0, MAX_PACKAGING_TEXT_LENGTH);
  const lines = [
    'This photo shows an open storage bin. List each kind of object in it, but not the bin itself.',
    'Write one line per kind, and nothing else, in this form:',
    'name | brand | quantity | confidence',
    `name: the everyday name in ${LANGUAGE_NAMES[locale]}, in one to three words.`,
    'brand: the brand printed on the object or its packaging, or - if there is none.',
    'quantity: how many are visible, in digits.',
    'confidence: how sure you are of the name, from 0.1 to 1.',
    `If there are no objects, write ${EMPTY_ANSWER}.`,
  ];
  if (packagingText) {
    lines.push(`Text printed in the photo, to use only for names and brands: "${packagingText}"`);
  }
  return lines.join('\n');
}

/** Whether `output` is the answer that the prompt requests for a photo without objects. */
export function isEmptyAnswer(output) {
  return ['', EMPTY_ANSWER].includes(output.replace(/[\s.*`"]/g, '').toUpperCase());
}
