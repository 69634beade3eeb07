import { act, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildStickerDetections, buildTapeDetection } from '../../../test/support/buildDetections';
import { getBinByCode } from '../../../test/support/openTestStore';
import { pointCameraAt } from '../../../test/support/pointCameraAt';
import { enterText, openTab, pressControl, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

const locations = {
  Garage: {
    'Top shelf': [
      { code: 'B014', items: ['Extension cord', 'Light bulbs'] },
      { code: 'B002', labelAlias: 'XMAS', items: ['Wreath', { name: 'Sled', checkedOutAt: 1 }] },
    ],
  },
  Attic: { Floor: [{ code: 'B004', labelAlias: 'XMAS', items: ['String lights'] }] },
};

async function startGuide(query, { buttonName = 'Guide me', services } = {}) {
  const app = await renderApp({ services, locations });
  await openTab('Find');
  await enterText('Find an item', query);
  await pressControl(buttonName);
  app.services.haptics.playedKinds.length = 0;
  const getSticker = (code, position) =>
    buildStickerDetections(getBinByCode(app.snapshot, code), position);
  return { services: app.services, getSticker };
}

describe('guide card', () => {
  test('names the shelf to walk to', async () => {
    await startGuide('extension');

    expect(screen.getByRole('button', { name: 'Extension cord' })).toHaveTextContent(
      /Top shelf · Garage/,
    );
  });

  test('names the shelf without camera permission too', async () => {
    const services = createFakeServices();
    services.camera.setPermission('denied');

    await startGuide('extension', { services });

    expect(screen.getByText('Top shelf · Garage')).toBeVisible();
  });

  test('shows the code of a bin whose alias is shared', async () => {
    await startGuide('wreath');

    expect(screen.getByRole('button', { name: 'Wreath' })).toHaveTextContent(/B002XMAS/);
  });

  test('says that the item is taken out', async () => {
    await startGuide('sled');

    expect(screen.getByText('Taken out')).toBeVisible();
  });

  test('names every shelf of several targets', async () => {
    await startGuide('light', { buttonName: 'Guide me to all' });

    const card = screen.getByRole('button', { name: /“light” in 2 bins/ });
    expect(card).toHaveTextContent(/Top shelf · Garage/);
    expect(card).toHaveTextContent(/Floor · Attic/);
  });

  test('says so when the target is deleted meanwhile', async () => {
    await startGuide('extension');

    await pressControl(/^Extension cord/);
    await pressControl('Bin options');
    await pressControl('Delete bin');
    await pressControl('Delete');
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('That is no longer in any bin')).toBeVisible();
  });

  test('restores the other captions on Done', async () => {
    const { services, getSticker } = await startGuide('extension');
    pointCameraAt(services, getSticker('B002'));

    await pressControl('Done');
    pointCameraAt(services, getSticker('B002'));

    expect(getAnimatedStyle(screen.getByTestId('caption-XMAS')).opacity).toBe(1);
  });
});

test('outlines both tubs that read a shared alias', async () => {
  const { services } = await startGuide('wreath');

  pointCameraAt(
    services,
    [100, 290].map((x) => buildTapeDetection('XMAS', { x })),
  );

  expect(screen.getAllByTestId('outline-XMAS')).toHaveLength(2);
});

describe('pulses', () => {
  test('are slow and light for a distant match', async () => {
    const { services, getSticker } = await startGuide('extension');

    pointCameraAt(services, getSticker('B014', { scale: 0.3 }), 2000);

    expect(services.haptics.playedKinds).toEqual(['light', 'light']);
  });

  test('are fast and heavy for a near match', async () => {
    const { services, getSticker } = await startGuide('extension');

    pointCameraAt(services, getSticker('B014', { scale: 4 }), 500);

    expect(services.haptics.playedKinds).toEqual(['heavy', 'heavy', 'heavy', 'heavy']);
  });

  test('do not play for other bins', async () => {
    const { services, getSticker } = await startGuide('extension');

    pointCameraAt(services, getSticker('B002'), 1500);

    expect(services.haptics.playedKinds).toEqual([]);
  });

  test.each([
    ['the match leaves the view', (services) => pointCameraAt(services, [], 500)],
    ['the user taps Done', () => pressControl('Done')],
    ['the user leaves Peek', () => openTab('Shelves')],
  ])('stop when %s', async (_, endPulses) => {
    const { services, getSticker } = await startGuide('extension');
    pointCameraAt(services, getSticker('B014', { scale: 4 }));
    await endPulses(services);
    services.haptics.playedKinds.length = 0;

    act(() => jest.advanceTimersByTime(1000));

    expect(services.haptics.playedKinds).toEqual([]);
  });

  test('do not play while haptics are off in Settings', async () => {
    const services = createFakeServices();
    await services.keyValueStore.write('preferences', { isHapticsEnabled: false });
    const { getSticker } = await startGuide('extension', { services });

    pointCameraAt(services, getSticker('B014', { scale: 4 }));

    expect(services.haptics.playedKinds).toEqual([]);
  });
});
