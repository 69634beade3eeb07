import clamp from 'lodash/clamp';

const MIN_WIDE_WIDTH = 680;
const MIN_WIDE_HEIGHT = 480;
const MIN_PANE_SIZE = 260;
const SIDE_PANE_WIDTH_RATIO = 0.42;
const MIN_SIDE_PANE_WIDTH = 340;
const MAX_SIDE_PANE_WIDTH = 480;

/**
 * @typedef {object} Fold
 * @property {'flat'|'halfOpened'} state
 * @property {'vertical'|'horizontal'} orientation The direction of the fold line.
 * @property {{x: number, y: number, width: number, height: number}} bounds In window points. The
 *   thickness is zero on a flexible display.
 *
 * @typedef {object} WindowLayout
 * @property {'single'|'wide'|'book'|'tabletop'} kind
 * @property {number} primarySize The width of the left pane, or the height of the upper one.
 * @property {number} gapSize The thickness of the hinge after the primary pane.
 * @property {boolean} hasHinge Whether content must stay inside one of the two panes.
 */

function getFoldLayout(windowSize, { state, orientation, bounds }) {
  const isVertical = orientation === 'vertical';
  const primarySize = isVertical ? bounds.x : bounds.y;
  const gapSize = isVertical ? bounds.width : bounds.height;
  const secondarySize = (isVertical ? windowSize.width : windowSize.height) - primarySize - gapSize;
  // In split screen, the fold can lie at the window's edge or outside it.
  if (Math.min(primarySize, secondarySize) < MIN_PANE_SIZE) return null;

  const hasHinge = state === 'halfOpened' || gapSize > 0;
  if (!isVertical) return hasHinge ? { kind: 'tabletop', primarySize, gapSize, hasHinge } : null;
  return { kind: state === 'halfOpened' ? 'book' : 'wide', primarySize, gapSize, hasHinge };
}

function getFlatLayout({ width, height }) {
  if (width < MIN_WIDE_WIDTH || height < MIN_WIDE_HEIGHT) {
    return { kind: 'single', primarySize: width, gapSize: 0, hasHinge: false };
  }
  const sideWidth = clamp(width * SIDE_PANE_WIDTH_RATIO, MIN_SIDE_PANE_WIDTH, MAX_SIDE_PANE_WIDTH);
  return { kind: 'wide', primarySize: Math.round(width - sideWidth), gapSize: 0, hasHinge: false };
}

/**
 * @param {{width: number, height: number}} windowSize
 * @param {Fold|null} fold
 * @returns {WindowLayout}
 */
export function getWindowLayout(windowSize, fold) {
  return (fold && getFoldLayout(windowSize, fold)) ?? getFlatLayout(windowSize);
}
