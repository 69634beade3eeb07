import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createFakePeekCamera } from '../../../test/fakes/createFakePeekCamera';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  buildQrDetection,
  buildStickerDetections,
  buildTapeDetection,
} from '../../../test/support/buildDetections';
import { getBinByCode, openTestStore } from '../../../test/support/openTestStore';
import { pointCameraAt } from '../../../test/support/pointCameraAt';
import { flushTasks, openTab, pressControl, renderApp } from '../../../test/support/renderApp';
import App from '../../App';

jest.useFakeTimers();

const locations = {
  Garage: {
    'Top shelf': [
      { code: 'B014', items: ['Extension cord', 'Light bulbs', 'Hammer', 'Bolts', 'Tape'] },
      { code: 'B002', labelAlias: 'XMAS', items: ['String lights'] },
      { code: 'B007' },
    ],
  },
  Attic: { Floor: [{ code: 'B004', labelAlias: 'XMAS', items: ['Garland'] }] },
};

async function renderPeek({ permission = 'granted', cameraOptions, ...options } = {}) {
  const services = createFakeServices();
  Object.assign(services.camera, createFakePeekCamera(cameraOptions));
  services.camera.setPermission(permission);
  const { snapshot } = await renderApp({ services, locations, ...options });
  const getSticker = (code, position) =>
    buildStickerDetections(getBinByCode(snapshot, code), position);
  return { services, getSticker };
}

describe('states', () => {
  test('explains the camera before the system prompt', async () => {
    const { services } = await renderPeek({ permission: 'undetermined' });

    expect(screen.getByText('See inside closed bins')).toBeVisible();
    expect(await services.camera.getPermission()).toBe('undetermined');
  });

  test('starts the camera once the user permits it', async () => {
    const { services } = await renderPeek({ permission: 'undetermined' });

    await pressControl('Continue');

    expect(services.camera.isPeekActive()).toBe(true);
  });

  test('opens the system settings when the permission is denied', async () => {
    const { services } = await renderPeek({ permission: 'denied' });

    await pressControl('Open Settings');

    expect(services.linking.settingsOpenCount).toBe(1);
  });

  test('links to Shelves when the permission is denied', async () => {
    await renderPeek({ permission: 'denied' });

    await pressControl('Go to Shelves');

    expect(screen.getByRole('button', { name: /^Top shelf/ })).toBeVisible();
  });

  test('says that the device has no camera', async () => {
    await renderPeek({ cameraOptions: { isAvailable: false } });

    expect(screen.getByText('No camera available')).toBeVisible();
  });

  test('asks a user without shelves for the first one', async () => {
    await renderPeek({ locations: {} });

    await pressControl('Set up a bin');

    expect(screen.getByLabelText('Shelf name')).toBeVisible();
  });

  test('starts the camera before the database has opened', async () => {
    const services = createFakeServices({ database: { open: () => new Promise(() => {}) } });

    render(<App services={services} />);
    await flushTasks();

    expect(screen.getByText('Loading your bins…')).toBeVisible();
    expect(services.camera.isPeekActive()).toBe(true);
  });
});

describe('camera', () => {
  test('stops on another tab', async () => {
    const { services } = await renderPeek();

    await openTab('Shelves');

    expect(services.camera.isPeekActive()).toBe(false);
  });

  test('stops in the background', async () => {
    const { services } = await renderPeek();

    act(() => services.appState.setForeground(false));

    expect(services.camera.isPeekActive()).toBe(false);
  });

  test('turns the torch on', async () => {
    const { services } = await renderPeek();

    await pressControl('Turn on the flashlight');

    expect(services.camera.isPeekTorchOn()).toBe(true);
  });

  test('comes back with the torch off', async () => {
    const { services } = await renderPeek();
    await pressControl('Turn on the flashlight');

    await openTab('Shelves');
    await openTab('Peek');

    expect(services.camera.isPeekTorchOn()).toBe(false);
  });

  test('has no torch button on a device without one', async () => {
    await renderPeek({ cameraOptions: { hasTorch: false } });

    expect(screen.queryByRole('button', { name: /flashlight/ })).toBeNull();
  });
});

describe('captions', () => {
  test('shows three items and counts the rest', async () => {
    const { services, getSticker } = await renderPeek();

    pointCameraAt(services, getSticker('B014'));

    expect(screen.getByTestId('caption-B014')).toHaveTextContent(
      'B014+2Extension cordLight bulbsHammer',
    );
  });

  test('says that a bin is empty', async () => {
    const { services, getSticker } = await renderPeek();

    pointCameraAt(services, getSticker('B007'));

    expect(screen.getByTestId('caption-B007')).toHaveTextContent('B007Empty');
  });

  test('counts only bin labels, beside a barcode and a Wi-Fi QR', async () => {
    const { services, getSticker } = await renderPeek();

    pointCameraAt(services, [
      ...getSticker('B014'),
      buildQrDetection('WIFI:T:WPA;S:Garage;P:secret;;', { x: 290 }),
      buildTapeDetection('4 006381 333931', { y: 420 }),
    ]);

    expect(screen.getByText('1 bin in view')).toBeVisible();
    expect(services.logger.warnings).toEqual([]);
  });

  test('opens Bin Detail on a tap', async () => {
    const { services, getSticker } = await renderPeek();
    pointCameraAt(services, getSticker('B014'));

    await pressControl('B014. Extension cord, Light bulbs, Hammer, and 2 more');

    expect(screen.getByText('Bolts')).toBeVisible();
  });

  test('opens the bin that the user picks for a shared alias', async () => {
    const { services } = await renderPeek();
    pointCameraAt(services, [buildTapeDetection('XMAS')]);

    await pressControl(/^2 bins: XMAS/);
    await pressControl(/Floor · Attic/);
    pointCameraAt(services, []);

    expect(screen.getByRole('button', { name: 'Edit items' })).toBeVisible();
    expect(screen.getByText('Garland')).toBeVisible();
  });

  test('removes a caption within 700 ms of its label leaving', async () => {
    const { services, getSticker } = await renderPeek();
    pointCameraAt(services, getSticker('B014'));

    pointCameraAt(services, [], 650);

    expect(screen.queryByTestId('caption-B014')).toBeNull();
  });

  test('removes captions when the camera is interrupted', async () => {
    const { services, getSticker } = await renderPeek();
    pointCameraAt(services, getSticker('B014'));

    act(() => jest.advanceTimersByTime(1500));

    expect(screen.getByText('Point at a bin’s label')).toBeVisible();
  });

  test('moves a caption with its label without a React commit', async () => {
    const services = createFakeServices();
    const store = await openTestStore({ database: services.database, locations });
    const bin = getBinByCode(store.getSnapshot(), 'B014');
    const handleRender = jest.fn();
    render(
      <Profiler id="app" onRender={handleRender}>
        <App services={services} />
      </Profiler>,
    );
    await flushTasks();
    pointCameraAt(services, buildStickerDetections(bin, { x: 100 }), 2000);
    const getCaptionX = () =>
      getAnimatedStyle(screen.getByTestId('caption-B014')).transform[0].translateX;
    const initialX = getCaptionX();
    handleRender.mockClear();

    for (let x = 110; x <= 250; x += 10) {
      pointCameraAt(services, buildStickerDetections(bin, { x }), 1);
    }

    expect(getCaptionX() - initialX).toBeGreaterThan(140);
    expect(handleRender).not.toHaveBeenCalled();
  });
});
