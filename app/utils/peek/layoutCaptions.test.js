import fc from 'fast-check';

import { containsPoint, getGap } from './boxes';
import { getCaptionBox, getCaptionDimensions } from './captionGeometry';
import { layoutCaptions } from './layoutCaptions';

const BOUNDS = { x: 0, y: 100, width: 390, height: 580 };
const dimensions = getCaptionDimensions(
  { label: 'B014', lines: ['Tent', 'Stove', 'Rope'] },
  { fontScale: 1, viewWidth: 390 },
);

function buildRequest({ x, y, ...overrides }) {
  return {
    labelBox: { x: x - 20, y: y - 10, width: 40, height: 20 },
    travel: { x: 0, y: 0 },
    dimensions,
    isMatch: false,
    previousPlacement: null,
    ...overrides,
  };
}

/** Returns the boxes of the captions after every label has moved by `travel`. */
function layOutBoxes(positions, travel = { x: 0, y: 0 }) {
  const requests = positions.map((position) => buildRequest({ ...position, travel }));
  return layoutCaptions(requests, BOUNDS).flatMap((placement, index) => {
    if (!placement) return [];
    const { labelBox } = requests[index];
    const movedBox = { ...labelBox, x: labelBox.x + travel.x, y: labelBox.y + travel.y };
    return [getCaptionBox(movedBox, dimensions[placement.size], placement.side, BOUNDS)];
  });
}

function layOutGrid({ columnPitch, rowPitch, matchIndex }) {
  const requests = Array.from({ length: 15 }, (_, index) =>
    buildRequest({
      x: 195 + ((index % 3) - 1) * columnPitch,
      y: 390 + (Math.floor(index / 3) - 2) * rowPitch,
      isMatch: index === matchIndex,
    }),
  );
  return layoutCaptions(requests, BOUNDS);
}

const CENTER_INDEX = 7;
const arbitraryPositions = fc.array(
  fc.record({ x: fc.nat(390), y: fc.nat(760), isMatch: fc.boolean() }),
  { maxLength: 30, size: 'max' },
);
const arbitraryOffset = fc.integer({ min: -40, max: 40 });
const arbitraryTravel = fc.record({ x: arbitraryOffset, y: arbitraryOffset });

test('puts a full caption above a label that has room', () => {
  const placements = layoutCaptions([buildRequest({ x: 195, y: 400 })], BOUNDS);

  expect(placements).toEqual([{ size: 'full', side: 'above' }]);
});

test('puts the caption below a label at the top edge', () => {
  const placements = layoutCaptions([buildRequest({ x: 195, y: 120 })], BOUNDS);

  expect(placements).toEqual([{ size: 'full', side: 'below' }]);
});

test('shrinks a crowded caption to one line', () => {
  expect(layOutGrid({ columnPitch: 130, rowPitch: 90 })[CENTER_INDEX].size).toBe('line');
});

test('shrinks a very crowded caption to its chip', () => {
  expect(layOutGrid({ columnPitch: 75, rowPitch: 50 })[CENTER_INDEX].size).toBe('chip');
});

test('keeps a match at full size in a crowd', () => {
  const placements = layOutGrid({ columnPitch: 75, rowPitch: 50, matchIndex: CENTER_INDEX });

  expect(placements[CENTER_INDEX].size).toBe('full');
});

test('does not move a caption back above until there is room to spare', () => {
  const previousPlacement = { size: 'full', side: 'below' };
  const y = BOUNDS.y + dimensions.full.height + 8;

  const placements = layoutCaptions([buildRequest({ x: 195, y, previousPlacement })], BOUNDS);

  expect(placements).toEqual([previousPlacement]);
});

test('never overlaps two captions, also after the camera has panned on', () => {
  fc.assert(
    fc.property(arbitraryPositions, arbitraryTravel, (positions, travel) =>
      layOutBoxes(positions, travel).every((box, index, boxes) =>
        boxes.slice(index + 1).every((other) => getGap(box, other) > 0),
      ),
    ),
  );
});

test('never puts a caption outside the bounds', () => {
  fc.assert(
    fc.property(arbitraryPositions, (positions) =>
      layOutBoxes(positions).every(
        ({ x, y, width, height }) =>
          containsPoint(BOUNDS, x, y) && containsPoint(BOUNDS, x + width, y + height),
      ),
    ),
  );
});
