import { number, object, string } from 'yup';

import { createError } from '../utils/errors/createError';
import { isFileRef } from '../utils/records/isValidRecord';
import {
  MAX_ALIAS_LENGTH,
  MAX_BRAND_LENGTH,
  MAX_CHECKOUT_NOTE_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_CONTAINER_NAME_LENGTH,
  MAX_QUANTITY,
} from '../utils/records/limits';
import { collapseWhitespace } from '../utils/text/collapseWhitespace';
import { hasLetterOrDigit } from '../utils/text/hasLetterOrDigit';

// Forms and commands share these schemas. Each failure's message is a key under `validation` in
// the locale files, and its `params` fill that string.

function createTextSchema(maxLength) {
  return string()
    .transform((text) => (text ? collapseWhitespace(text.normalize('NFC')) : text))
    .max(maxLength, 'tooLong');
}

function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable()
    .default(null);
}

export const containerNameSchema =
  createTextSchema(MAX_CONTAINER_NAME_LENGTH).required('nameRequired');
export const itemNameSchema = createTextSchema(MAX_ITEM_NAME_LENGTH).required('nameRequired');
export const brandSchema = createOptionalTextSchema(MAX_BRAND_LENGTH);
export const checkoutNoteSchema = createOptionalTextSchema(MAX_CHECKOUT_NOTE_LENGTH);

export const aliasSchema = createOptionalTextSchema(MAX_ALIAS_LENGTH)
  .uppercase()
  .test('notSymbols', 'aliasUnreadable', (alias) => alias === null || hasLetterOrDigit(alias));

export const quantitySchema = number()
  .typeError('quantityRange')
  .integer('quantityRange')
  .min(1, 'quantityRange')
  .max(MAX_QUANTITY, 'quantityRange')
  .default(1);

export const itemContentSchema = object({
  name: itemNameSchema,
  brand: brandSchema,
  quantity: quantitySchema,
});

export const fileRefSchema = string().test('fileRef', 'fileRefInvalid', isFileRef);

/** Returns the cleaned value, or throws INVALID_INPUT. */
export function parseInput(schema, value) {
  try {
    return schema.validateSync(value, { stripUnknown: true });
  } catch (cause) {
    const message = `Value ${JSON.stringify(value)} failed the rule ${cause.message}`;
    throw createError('INVALID_INPUT', message, { cause });
  }
}

/** Returns `{ key, params }` of the first rule that `value` fails, or null when it is valid. */
export function findValidationFailure(schema, value) {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    return { key: error.message, params: { max: error.params.max } };
  }
}
