import { act, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { openBinDetail, renderCapture, takePhotos } from '../../test/support/captureFlow';
import { DEVICES } from '../../test/support/devices';
import { flushTasks, pressControl, renderApp, setWindowSize } from '../../test/support/renderApp';
import { createError } from '../utils/errors/createError';

async function foldToTabletop({ posture }) {
  const { width, height, fold } = DEVICES.tabletop;
  act(() => {
    setWindowSize({ width, height });
    posture.setFold(fold);
  });
  await flushTasks();
}

test('counts the photos taken', async () => {
  const { services } = await renderCapture();

  await takePhotos(services, [[], []]);

  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
});

test('disables the shutter at six photos', async () => {
  const { services } = await renderCapture();

  await takePhotos(
    services,
    times(6, () => []),
  );

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('takes the next photo while the previous one is being recognized', async () => {
  const { services } = await renderCapture();
  const resolveItems = services.recognizer.queuePending();

  await pressControl('Take photo');
  await pressControl('Take photo');

  expect(screen.getByText('2 of 6')).toBeOnTheScreen();
  expect(services.recognizer.requests).toHaveLength(1);
  resolveItems([]);
  await flushTasks();
});

test('leaves the items of a removed photo out of Review', async () => {
  const { services } = await renderCapture();
  await takePhotos(services, [['Tent'], ['Rope']]);

  await pressControl('Remove photo 1');
  await pressControl('Remove photo');
  await pressControl('Done');

  expect(screen.getByText('Rope')).toBeOnTheScreen();
  expect(screen.queryByText('Tent')).toBeNull();
});

test('turns the torch on', async () => {
  const { services } = await renderCapture();

  await pressControl('Flashlight', 'switch');

  expect(services.camera.captureState.isTorchOn).toBe(true);
});

test('stops the camera in the background', async () => {
  const { services } = await renderCapture();

  act(() => services.appState.setForeground(false));
  await flushTasks();

  expect(services.camera.captureState.isRunning).toBe(false);
});

test('says so when the camera fails to take the photo', async () => {
  const { services } = await renderCapture();
  services.camera.captureState.isFailing = true;

  await pressControl('Take photo');

  expect(screen.getByText('Couldn’t take the photo. Please try again.')).toBeOnTheScreen();
});

test('says so when the photo cannot be stored', async () => {
  const { services } = await renderCapture();
  services.photoStore.importPhoto = () => Promise.reject(createError('PHOTO_WRITE_FAILED', 'Full'));

  await pressControl('Take photo');

  expect(screen.getByText(/Couldn’t store the photo/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 6')).toBeOnTheScreen();
});

test('offers typing when camera access is denied', async () => {
  const services = createFakeServices();
  services.camera.setPermission('denied');
  await renderCapture({ services });

  await pressControl('Type the items');

  expect(screen.getByLabelText('Add an item')).toBeOnTheScreen();
});

test('starts an unavailable camera again on request', async () => {
  const services = createFakeServices();
  services.camera.captureState.isAvailable = false;
  await renderCapture({ services });
  services.camera.captureState.isAvailable = true;

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('offers to resume photos that were kept on closing', async () => {
  const { services } = await renderCapture();
  await takePhotos(services, [['Tent']]);

  await pressControl('Close');
  await pressControl(/^Keep for later/);

  expect(await screen.findByText('1 photo isn’t saved yet')).toBeOnTheScreen();
});

test('removes the files of photos that were discarded on closing', async () => {
  const { services } = await renderCapture();
  await takePhotos(services, [['Tent']]);

  await pressControl('Close');
  await pressControl('Discard');

  expect(services.photoStore.listFileRefs()).toEqual([]);
});

test('resumes the draft after a force quit', async () => {
  const { services } = await renderCapture();
  await takePhotos(services, [['Tent']]);
  screen.unmount();

  await renderApp({ services });
  await openBinDetail();
  await pressControl('Resume');

  expect(screen.getByRole('checkbox', { name: 'Tent' })).toBeChecked();
  expect(services.photoStore.listFileRefs()).toHaveLength(1);
});

test('puts the controls on the lower half in tabletop posture', async () => {
  const { services } = await renderCapture();

  await foldToTabletop(services);

  const lowerHalf = within(screen.getByTestId('secondary-pane'));
  expect(lowerHalf.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('keeps the photos, the torch and the running camera when the layout changes', async () => {
  const { services } = await renderCapture();
  await takePhotos(services, [['Tent']]);
  await pressControl('Flashlight', 'switch');

  await foldToTabletop(services);

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  expect(services.camera.captureState).toMatchObject({ isTorchOn: true, startCount: 1 });
});
