const { randomUUID } = require('node:crypto');

const { expect, test } = require('./previewTest');
const { formatBinCode } = require('../../app/utils/bins/binCodes');
const { buildLabelSheetHtml } = require('../../app/utils/labels/buildLabelSheetHtml');
const { buildBinLink, parseBinLink } = require('../../app/utils/links/binLinks');
const { renderLabelPdf } = require('../support/renderLabelPdf');

const TOLERANCE_MM = 1;

// The sticker sheets' own dimensions in millimetres, independent of app/utils/labels/papers.js.
const SHEETS = {
  letter: {
    pageSize: { widthPoints: 612, heightPoints: 792 },
    lefts: [3.97, 110.33],
    top: 12.7,
    width: 101.6,
    height: 50.8,
  },
  a4: {
    pageSize: { widthPoints: 595, heightPoints: 842 },
    lefts: [4.67, 106.27],
    top: 6,
    width: 99.06,
    height: 57,
  },
};

function getExpectedCell(paperSize, cellIndex) {
  const { lefts, top, width, height } = SHEETS[paperSize];
  const left = lefts[cellIndex % 2];
  const cellTop = top + Math.floor(cellIndex / 2) * height;
  return { left, top: cellTop, right: left + width, bottom: cellTop + height };
}

const isInside = (cell, x, y) => x > cell.left && x < cell.right && y > cell.top && y < cell.bottom;

const getWholePage = ({ width, height }) => ({ left: 0, top: 0, right: width, bottom: height });

function buildLabel(code, labelAlias = null) {
  const binId = randomUUID();
  return { binId, code, labelAlias, url: buildBinLink(binId) };
}

const buildLabels = (count) =>
  Array.from({ length: count }, (_, index) => buildLabel(formatBinCode(index + 1)));

/** Returns the `{ binId, code }` that a person finds in each cell that has a QR code. */
function readCells(pdfPage, paperSize) {
  return Array.from({ length: 10 }, (_, index) => getExpectedCell(paperSize, index)).flatMap(
    (cell) => {
      const qrCode = pdfPage.qrCodes.find(({ left, top }) => isInside(cell, left, top));
      const text = pdfPage.texts.find(({ x, y }) => isInside(cell, x, y))?.text;
      return qrCode ? [{ binId: parseBinLink(qrCode.text).binId, code: text }] : [];
    },
  );
}

for (const paperSize of Object.keys(SHEETS)) {
  test.describe(`labels on ${paperSize}`, () => {
    const printLabels = (page, options) =>
      renderLabelPdf(
        page,
        buildLabelSheetHtml({ paperSize, ...options }),
        SHEETS[paperSize].pageSize,
      );

    test('prints 10 labels on exactly one page', async ({ page }) => {
      const pages = await printLabels(page, { labels: buildLabels(10), hasCutLines: true });
      expect(pages.map(({ qrCodes }) => qrCodes.length)).toEqual([10]);
    });

    test('prints 12 labels as pages of 10 and 2', async ({ page }) => {
      const pages = await printLabels(page, { labels: buildLabels(12) });
      expect(pages.map(({ qrCodes }) => qrCodes.length)).toEqual([10, 2]);
    });

    test('puts beside each of 200 codes the QR code of its bin', async ({ page }) => {
      const labels = buildLabels(200);
      const pages = await printLabels(page, { labels });
      expect(pages.flatMap((pdfPage) => readCells(pdfPage, paperSize))).toEqual(
        labels.map(({ binId, code }) => ({ binId, code })),
      );
    });

    test('prints every cell within 1 mm of its sticker', async ({ page }) => {
      for (let startIndex = 0; startIndex < 10; startIndex += 1) {
        const options = { labels: buildLabels(1), startIndex, hasCutLines: true };
        const [pdfPage] = await printLabels(page, options);
        const outline = pdfPage.findInkBounds(getWholePage(pdfPage));
        for (const [edge, expectedMm] of Object.entries(getExpectedCell(paperSize, startIndex))) {
          const errorMm = Math.abs(outline[edge] - expectedMm);
          expect(errorMm, `${edge} of cell ${startIndex}`).toBeLessThan(TOLERANCE_MM);
        }
      }
    });

    test('does not drift from the first page to the last', async ({ page }) => {
      const pages = await printLabels(page, { labels: buildLabels(50) });
      const [firstTop, lastTop] = [pages[0], pages[4]].map(({ qrCodes }) =>
        Math.min(...qrCodes.map(({ top }) => top)),
      );
      expect(Math.abs(lastTop - firstTop)).toBeLessThan(0.3);
    });

    test('prints the QR code at least 38 mm wide', async ({ page }) => {
      const [{ qrCodes }] = await printLabels(page, { labels: buildLabels(1) });
      expect(qrCodes[0].right - qrCodes[0].left).toBeGreaterThanOrEqual(38);
    });

    test('prints a four-character code at least 13 mm tall', async ({ page }) => {
      const [pdfPage] = await printLabels(page, { labels: [buildLabel('B014')] });
      const textArea = { ...getExpectedCell(paperSize, 0), left: pdfPage.qrCodes[0].right + 1 };
      const { top, bottom } = pdfPage.findInkBounds(textArea);
      expect(bottom - top).toBeGreaterThanOrEqual(13);
    });

    test('prints B1000 and an alias with markup characters as text', async ({ page }) => {
      const labels = [buildLabel('B1000', 'NIÑOS & <BEBÉ>')];
      const [{ pdfText }] = await printLabels(page, { labels });
      expect(pdfText.split(/\r?\n/)).toEqual(['B1000', 'NIÑOS & <BEBÉ>']);
    });

    for (const labelAlias of ['W'.repeat(40), 'GOOD QUILTS, OLD WOOL COATS & MOM’S GOWN']) {
      test(`keeps the alias ${labelAlias} on its sticker`, async ({ page }) => {
        const [pdfPage] = await printLabels(page, { labels: [buildLabel('B1000', labelAlias)] });
        const { right, bottom } = pdfPage.findInkBounds(getWholePage(pdfPage));
        expect(isInside(getExpectedCell(paperSize, 0), right + 2, bottom + 2)).toBe(true);
      });
    }
  });
}
