import truncate from 'lodash/truncate';

import { getBinLabel } from '../../utils/bins/getBinLabel';

const KEPT_ROW_CODES = ['SHORTENED', 'UNUSED_LABEL', 'UNREAD_COLUMNS'];
const TRUNCATION = { length: 120, omission: '…' };

function describeWarning({ rowNumber, code, value }, t) {
  const isSkipped = !KEPT_ROW_CODES.includes(code);
  return {
    isSkipped,
    title: t(isSkipped ? 'csvImport.skippedRow' : 'csvImport.keptRow', { rowNumber }),
    message: t(`csvImport.warnings.${code}`, { value: truncate(value, TRUNCATION) }),
  };
}

function listNotes({ plan, warnings }, t) {
  const codeNotes = plan.newBins
    .filter((bin) => bin.takenCode)
    .map(({ takenCode, code }) => ({
      title: t('csvImport.newCode.title', { takenCode, code }),
      message: t('csvImport.newCode.message'),
    }));
  const quantityNotes = plan.matchedBins.flatMap(({ bin, conflicts }) =>
    conflicts.map(({ savedItem: { name, quantity }, fileQuantity }) => ({
      title: t('csvImport.keptQuantity.title', { name, label: getBinLabel(bin) }),
      message: t('csvImport.keptQuantity.message', { quantity, fileQuantity }),
    })),
  );
  return [
    ...warnings.map((warning) => describeWarning(warning, t)),
    ...codeNotes,
    ...quantityNotes,
  ];
}

function buildSection(title, type, values) {
  if (values.length === 0) return [];
  const rows = values.map((value, index) => ({
    type,
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
  return [{ type: 'header', value: title }, ...rows];
}

/** Returns the import preview's list: rows of type 'header', 'note' and 'bin', each with a `value`. */
export function buildImportList({ plan, warnings }, t) {
  const notes = listNotes({ plan, warnings }, t);
  const extendedBins = plan.matchedBins
    .filter(({ newItems }) => newItems.length > 0)
    .map(({ bin, newItems }) => ({ ...bin, items: newItems }));
  return [
    ...buildSection(t('csvImport.notes', { count: notes.length }), 'note', notes),
    ...buildSection(t('csvImport.newBins'), 'bin', plan.newBins),
    ...buildSection(t('csvImport.extendedBins'), 'bin', extendedBins),
  ];
}
