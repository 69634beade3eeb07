import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildStickerDetections } from '../support/buildDetections';
import { pointCameraAt } from '../support/pointCameraAt';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const bins = [
  { code: 'B014', items: ['Extension cord'] },
  { code: 'B003', items: ['Snow boots'] },
];

async function searchForExtension() {
  const app = await renderApp({ locations: { Garage: { 'Top shelf': bins } } });
  await openTab('Find');
  await enterText('Find an item', 'extension');
  return app;
}

async function guideToExtensionCord() {
  const { services, snapshot } = await searchForExtension();
  await pressControl('Guide me');
  const detections = snapshot.bins.flatMap((bin, index) =>
    buildStickerDetections(bin, { x: 100 + 190 * index }),
  );
  pointCameraAt(services, detections);
}

const getOpacity = (testId) => getAnimatedStyle(screen.getByTestId(testId)).opacity;

test('shows the bin and the location of the item', async () => {
  await searchForExtension();

  expect(await screen.findByText('B014')).toBeVisible();
  expect(screen.getByText('Top shelf · Garage')).toBeVisible();
});

test('outlines only the bin of the item in the camera', async () => {
  await guideToExtensionCord();

  expect(getOpacity('outline-B014')).toBe(1);
  expect(screen.queryByTestId('outline-B003')).toBeNull();
});

test('dims the other bins to 40%', async () => {
  await guideToExtensionCord();

  expect([getOpacity('caption-B014'), getOpacity('caption-B003')]).toEqual([1, 0.4]);
});
