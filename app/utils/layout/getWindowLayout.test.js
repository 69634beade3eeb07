import { getWindowLayout } from './getWindowLayout';

const UNFOLDED_SIZE = { width: 840, height: 700 };

function buildVerticalFold(state, x = 420, width = 0) {
  return { state, orientation: 'vertical', bounds: { x, y: 0, width, height: 700 } };
}

function buildHorizontalFold(state) {
  return { state, orientation: 'horizontal', bounds: { x: 0, y: 420, width: 700, height: 0 } };
}

test('uses one pane on a phone', () => {
  expect(getWindowLayout({ width: 390, height: 844 }, null).kind).toBe('single');
});

test('uses one pane in a wide window that is too short', () => {
  expect(getWindowLayout({ width: 844, height: 390 }, null).kind).toBe('single');
});

test('gives a tablet a side pane of limited width', () => {
  const layout = getWindowLayout({ width: 1366, height: 1024 }, null);
  expect(layout).toMatchObject({ kind: 'wide', primarySize: 1366 - 480 });
});

test('splits an unfolded phone at its fold', () => {
  const layout = getWindowLayout(UNFOLDED_SIZE, buildVerticalFold('flat'));
  expect(layout).toEqual({ kind: 'wide', primarySize: 420, gapSize: 0, hasHinge: false });
});

test('leaves a gap for an off-centre hinge in book posture', () => {
  const layout = getWindowLayout(UNFOLDED_SIZE, buildVerticalFold('halfOpened', 380, 24));
  expect(layout).toEqual({ kind: 'book', primarySize: 380, gapSize: 24, hasHinge: true });
});

test('stacks the panes in tabletop posture', () => {
  const layout = getWindowLayout({ width: 700, height: 840 }, buildHorizontalFold('halfOpened'));
  expect(layout).toMatchObject({ kind: 'tabletop', primarySize: 420 });
});

test('ignores a flat horizontal fold in a flexible display', () => {
  const layout = getWindowLayout({ width: 400, height: 900 }, buildHorizontalFold('flat'));
  expect(layout.kind).toBe('single');
});

test('ignores a fold at the edge of a split-screen window', () => {
  const layout = getWindowLayout({ width: 420, height: 700 }, buildVerticalFold('halfOpened'));
  expect(layout.kind).toBe('single');
});
