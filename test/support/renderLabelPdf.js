const { PDFiumLibrary } = require('@hyzyla/pdfium');
const fs = require('node:fs');
const { prepareZXingModule, readBarcodes } = require('zxing-wasm/reader');

const MM_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;
const CSS_PIXELS_PER_MM = 96 / MM_PER_INCH;
const PIXELS_PER_MM = 8;
const MAX_INK_LUMINANCE = 200;

// Without this override, zxing-wasm downloads its WebAssembly from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  },
});

const toMm = (pixelCount) => pixelCount / PIXELS_PER_MM;
const toPixels = (lengthMm) => Math.round(lengthMm * PIXELS_PER_MM);
const pointsToMm = (points) => (points / POINTS_PER_INCH) * MM_PER_INCH;

async function decodeQrCodes(image) {
  const results = await readBarcodes(image, { formats: ['QRCode'], maxNumberOfSymbols: 20 });
  return results.map(({ text, position: { topLeft, bottomRight } }) => ({
    text,
    left: toMm(topLeft.x),
    top: toMm(topLeft.y),
    right: toMm(bottomRight.x),
    bottom: toMm(bottomRight.y),
  }));
}

function findInkBounds(image, area) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let y = toPixels(area.top); y < toPixels(area.bottom); y += 1) {
    for (let x = toPixels(area.left); x < toPixels(area.right); x += 1) {
      if (image.data[(y * image.width + x) * 4] > MAX_INK_LUMINANCE) continue;
      bounds.left = Math.min(bounds.left, toMm(x));
      bounds.top = Math.min(bounds.top, toMm(y));
      bounds.right = Math.max(bounds.right, toMm(x + 1));
      bounds.bottom = Math.max(bounds.bottom, toMm(y + 1));
    }
  }
  return bounds;
}

/** PDFium's wrapper gives text without positions, so these come from the document that printed. */
function locateTexts(page) {
  return page.locator('section').evaluateAll(
    (sections, scale) =>
      sections.map((section) =>
        Array.from(section.querySelectorAll('text'), (element) => {
          const { left, top, width, height } = element.getBoundingClientRect();
          const pageTop = section.getBoundingClientRect().top;
          const center = { x: (left + width / 2) / scale, y: (top - pageTop + height / 2) / scale };
          return { text: element.textContent, ...center };
        }),
      ),
    CSS_PIXELS_PER_MM,
  );
}

async function readPdfPage(pdfPage, texts) {
  const { originalWidth, originalHeight } = pdfPage.getOriginalSize();
  const size = { width: pointsToMm(originalWidth), height: pointsToMm(originalHeight) };
  const pdfText = pdfPage.getText();
  const image = await pdfPage.render({
    width: toPixels(size.width),
    height: toPixels(size.height),
  });
  return {
    ...size,
    pdfText,
    texts,
    qrCodes: await decodeQrCodes(image),
    findInkBounds: (area) => findInkBounds(image, area),
  };
}

/**
 * Prints `html` in Chromium as expo-print does, on a page of whole points without margins, then
 * rasterizes and decodes the PDF. Resolves to one entry for each page, with lengths in millimetres.
 */
async function renderLabelPdf(page, html, { widthPoints, heightPoints }) {
  await page.setContent(html);
  const textsByPage = await locateTexts(page);
  const pdfBytes = await page.pdf({
    width: `${widthPoints / POINTS_PER_INCH}in`,
    height: `${heightPoints / POINTS_PER_INCH}in`,
  });

  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(pdfBytes);
  const pages = [];
  for (const pdfPage of pdf.pages()) {
    pages.push(await readPdfPage(pdfPage, textsByPage[pdfPage.number]));
  }
  pdf.destroy();
  library.destroy();
  return pages;
}

module.exports = { renderLabelPdf };
