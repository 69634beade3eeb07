const COLUMN_COUNT = 2;
export const LABELS_PER_PAGE = 10;

/** The geometry of each `paperSize`, in millimetres. Rows have no gap between them. */
export const PAPERS = {
  letter: {
    productName: 'Avery 5163',
    width: 215.9,
    height: 279.4,
    labelWidth: 101.6,
    labelHeight: 50.8,
    left: 3.97,
    top: 12.7,
    columnPitch: 106.36,
  },
  a4: {
    productName: 'Avery L7173',
    width: 210,
    height: 297,
    labelWidth: 99.06,
    labelHeight: 57,
    left: 4.67,
    top: 6,
    columnPitch: 101.6,
  },
};

// Unicode CLDR's paperSize data: every other region uses A4.
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getDefaultPaperSize(regionCode) {
  return LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
}

/** Returns a cell's rectangle on its page. Cells count left to right, then downwards, from 0. */
export function getCellBounds(paper, cellIndex) {
  return {
    x: paper.left + (cellIndex % COLUMN_COUNT) * paper.columnPitch,
    y: paper.top + Math.floor(cellIndex / COLUMN_COUNT) * paper.labelHeight,
    width: paper.labelWidth,
    height: paper.labelHeight,
  };
}
