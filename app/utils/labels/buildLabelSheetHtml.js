import escapeHtml from 'lodash/escape';

import { LABEL_FONT_FAMILY, LABEL_FONT_SIZE, layOutLabel } from './layOutLabel';
import { paginateLabels } from './paginateLabels';
import { getCellBounds, PAPERS } from './papers';
import { createError } from '../errors/createError';

/** A page's drawing stops this far above the paper's edge, so that rounding adds no blank page. */
const BOTTOM_CLEARANCE_MM = 3;
const CUT_LINE_WIDTH_MM = 0.2;

// WebKit prints CSS millimetres too large unless the content is as wide as the paper, which makes
// it scale that width to the page. Do not narrow or clip the drawing.
function buildStyles({ width, height }) {
  return `
@page { size: ${width}mm ${height}mm; margin: 0; }
body { margin: 0; -webkit-text-size-adjust: none; }
svg { display: block; width: ${width}mm; height: ${height - BOTTOM_CLEARANCE_MM}mm; }
section + section { page-break-before: always; }
path { fill: none; stroke: black; }
rect { fill: none; stroke: gray; stroke-width: ${CUT_LINE_WIDTH_MM}px; }
text { font: bold ${LABEL_FONT_SIZE}px ${LABEL_FONT_FAMILY}; text-rendering: geometricPrecision; }`;
}

function buildLabelSvg(label, cell, hasCutLines) {
  const { qr, lines } = layOutLabel(label, cell);
  const elements = [
    `<path transform="${qr.transform}" d="${qr.path}"/>`,
    ...lines.map(
      ({ text, transform }) => `<text transform="${transform}">${escapeHtml(text)}</text>`,
    ),
  ];
  if (hasCutLines) {
    const { x, y, width, height } = cell;
    elements.push(`<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`);
  }
  return `<g class="label">${elements.join('')}</g>`;
}

function buildPageHtml(pageLabels, paper, hasCutLines) {
  const labelSvgs = pageLabels.map((label, cellIndex) =>
    label ? buildLabelSvg(label, getCellBounds(paper, cellIndex), hasCutLines) : '',
  );
  const viewBox = `0 0 ${paper.width} ${paper.height - BOTTOM_CLEARANCE_MM}`;
  return `<section><svg viewBox="${viewBox}">${labelSvgs.join('')}</svg></section>`;
}

/**
 * Returns a self-contained document with ten labels to a page, to print without margins.
 *
 * @param {object} options
 * @param {{code: string, labelAlias: string|null, url: string}[]} options.labels
 * @param {'letter'|'a4'} options.paperSize
 * @param {number} [options.startIndex] The zero-based cell of the first label.
 * @param {boolean} [options.hasCutLines] Outlines each label, for uncut sticker paper.
 */
export function buildLabelSheetHtml({ labels, paperSize, startIndex = 0, hasCutLines = false }) {
  const paper = PAPERS[paperSize];
  if (!paper) throw createError('INVALID_INPUT', `paperSize ${paperSize} is not letter or a4`);
  const pages = paginateLabels(labels, startIndex).map((pageLabels) =>
    buildPageHtml(pageLabels, paper, hasCutLines),
  );
  const head = `<head><meta charset="utf-8"><style>${buildStyles(paper)}</style></head>`;
  return `<!DOCTYPE html><html>${head}<body>${pages.join('')}</body></html>`;
}
