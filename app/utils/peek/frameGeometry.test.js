import { getUprightGeometry, mapBoxToView } from './frameGeometry';

const SENSOR_SIZE = { width: 1920, height: 1440 };
const PORTRAIT_VIEW = { width: 360, height: 960 };
const LANDSCAPE_VIEW = { width: 960, height: 360 };
const BOX = { x: 600, y: 600, width: 200, height: 100 };

test.each([
  ['up', 0],
  ['left', 90],
  ['down', 180],
  ['right', 270],
])('turns a frame of orientation %s clockwise by %i degrees', (orientation, expectedDegrees) => {
  expect(getUprightGeometry({ ...SENSOR_SIZE, orientation }).rotationDegrees).toBe(expectedDegrees);
});

test.each(['left', 'right'])('crops the sides of a %s frame in a portrait view', (orientation) => {
  const { frameSize } = getUprightGeometry({ ...SENSOR_SIZE, orientation });

  const box = mapBoxToView(BOX, frameSize, PORTRAIT_VIEW);

  expect(box).toEqual({ x: 120, y: 300, width: 100, height: 50 });
});

test.each(['up', 'down'])('crops the top of a frame turned %s in a wide view', (orientation) => {
  const { frameSize } = getUprightGeometry({ ...SENSOR_SIZE, orientation });

  const box = mapBoxToView(BOX, frameSize, LANDSCAPE_VIEW);

  expect(box).toEqual({ x: 300, y: 120, width: 100, height: 50 });
});

test('maps the cropped part of the frame outside the view', () => {
  const box = mapBoxToView({ ...BOX, x: 0 }, { width: 1440, height: 1920 }, PORTRAIT_VIEW);

  expect(box.x + box.width).toBeLessThan(0);
});
