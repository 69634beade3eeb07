import { parseQuantity } from './parseQuantity';
import { formatBinCode } from '../bins/binCodes';
import {
  MAX_ALIAS_LENGTH,
  MAX_BRAND_LENGTH,
  MAX_CONTAINER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
} from '../records/limits';
import { hasLetterOrDigit } from '../text/hasLetterOrDigit';
import { truncateText } from '../text/truncateText';

// A longer number is a name: as a code, it would leave too few codes for the zone's later bins.
const BIN_CODE_PATTERN = /^B(\d{3,6})$/i;

const MAX_LENGTH_BY_FIELD = Object.entries({
  locationName: MAX_CONTAINER_NAME_LENGTH,
  shelfName: MAX_CONTAINER_NAME_LENGTH,
  labelAlias: MAX_ALIAS_LENGTH,
  name: MAX_ITEM_NAME_LENGTH,
  brand: MAX_BRAND_LENGTH,
});

const skipEntry = (code, value = null) => ({ row: null, warnings: [{ code, value }] });

/** The Bin column holds a code or a name. A name is the alias, since it tells the bins apart. */
function readBin({ bin, label }) {
  const codeDigits = BIN_CODE_PATTERN.exec(bin)?.[1];
  const aliasText = codeDigits ? label : bin || label;
  const alias = aliasText.toUpperCase().normalize('NFC');
  return {
    binCode: codeDigits ? formatBinCode(Number(codeDigits)) : null,
    labelAlias: hasLetterOrDigit(alias.slice(0, MAX_ALIAS_LENGTH)) ? alias : null,
  };
}

function shortenFields(row) {
  const shortenedRow = { ...row };
  const warnings = [];
  for (const [field, maxLength] of MAX_LENGTH_BY_FIELD) {
    if (row[field] === null || row[field].length <= maxLength) continue;
    const value = truncateText(row[field], maxLength).trimEnd();
    shortenedRow[field] = value;
    warnings.push({ code: 'SHORTENED', value });
  }
  return { row: shortenedRow, warnings };
}

/** Returns the CsvRow of a CsvEntry, or a null `row` when it is skipped, and its warnings. */
export function convertEntry(entry, delimiter) {
  const { binCode, labelAlias } = readBin(entry);
  const binText = entry.bin || entry.label;
  if (binText && !binCode && !labelAlias) return skipEntry('UNREADABLE_BIN', binText);
  if (!entry.name && (entry.brand || entry.quantity)) return skipEntry('MISSING_ITEM');
  if (!binText && (entry.name || !entry.shelf)) return skipEntry('MISSING_BIN');

  const quantity = parseQuantity(entry.quantity, delimiter);
  if (quantity === null) return skipEntry('INVALID_QUANTITY', entry.quantity);

  const { row, warnings } = shortenFields({
    locationName: entry.location || null,
    shelfName: entry.shelf || null,
    binCode,
    labelAlias,
    name: entry.name || null,
    brand: entry.brand || null,
    quantity: entry.name ? quantity : null,
  });
  if (entry.label && entry.label.toUpperCase().normalize('NFC') !== labelAlias) {
    warnings.push({ code: 'UNUSED_LABEL', value: entry.label });
  }
  return { row, warnings };
}
