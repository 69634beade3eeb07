import { act, screen, within } from '@testing-library/react-native';

import { DEVICES } from '../../test/support/devices';
import { openBin } from '../../test/support/navigateApp';
import {
  enterText,
  flushTasks,
  openTab,
  pressControl,
  renderApp,
  setWindowSize,
} from '../../test/support/renderApp';

const locations = {
  Garage: { Top: [{ items: ['Tent'] }], Floor: [{ items: ['Rope'] }] },
};

async function changeDevice(services, deviceName) {
  const { fold, ...size } = DEVICES[deviceName];
  act(() => {
    setWindowSize(size);
    services.posture.setFold(fold);
  });
  await flushTasks();
}

async function renderOnDevice(deviceName) {
  const { services } = await renderApp({ locations });
  await changeDevice(services, deviceName);
  return services;
}

const getPane = (name) => within(screen.getByTestId(`${name}-pane`));

test('shows the shelf beside the camera on a tablet', async () => {
  await renderOnDevice('tablet');
  expect(getPane('secondary').getByRole('button', { name: /^B001/ })).toBeOnTheScreen();
});

test('opens Bin Detail as a side pane beside the camera when unfolded', async () => {
  await renderOnDevice('unfolded');
  await pressControl(/^B001/);
  expect(getPane('secondary').getByText('Top · Garage')).toBeOnTheScreen();
  expect(getPane('primary').getByRole('button', { name: 'Find an item' })).toBeOnTheScreen();
});

test('shows the chosen shelf beside the list of shelves on a tablet', async () => {
  await renderOnDevice('tablet');
  await openTab('Shelves');
  await pressControl(/^Floor/);
  expect(getPane('secondary').getByRole('button', { name: /^B002/ })).toBeOnTheScreen();
});

test('shows the shelf on the left page and the bin on the right in book posture', async () => {
  await renderOnDevice('book');
  await pressControl(/^B001/);
  expect(getPane('primary').getByRole('button', { name: /^B001/ })).toBeOnTheScreen();
  expect(getPane('secondary').getByText('Top · Garage')).toBeOnTheScreen();
});

test('shows the camera above the bin in tabletop posture', async () => {
  await renderOnDevice('tabletop');
  await openBin('Top', 'B001');
  expect(getPane('primary').getByRole('button', { name: /torch|flashlight/i })).toBeOnTheScreen();
  expect(getPane('secondary').getByText('Top · Garage')).toBeOnTheScreen();
});

test('keeps the open bin when the phone is folded', async () => {
  const services = await renderOnDevice('unfolded');
  await pressControl(/^B001/);
  await changeDevice(services, 'phone');
  expect(screen.getByText('Top · Garage')).toBeOnTheScreen();
});

test('keeps the open bin when the phone is unfolded', async () => {
  const services = await renderOnDevice('phone');
  await openBin('Floor', 'B002');
  await changeDevice(services, 'book');
  expect(getPane('secondary').getByText('Floor · Garage')).toBeOnTheScreen();
});

test('keeps the query when the phone is unfolded', async () => {
  const services = await renderOnDevice('phone');
  await openTab('Find');
  await enterText('Find an item', 'ten');
  await changeDevice(services, 'unfolded');
  expect(screen.getByDisplayValue('ten')).toBeOnTheScreen();
});

test('keeps guidance when the posture changes', async () => {
  const services = await renderOnDevice('phone');
  await openBin('Floor', 'B002');
  await pressControl('Guide me');
  await changeDevice(services, 'tabletop');
  expect(getPane('primary').getByText(/Floor · Garage/)).toBeOnTheScreen();
});

test('keeps unsaved edits when the posture changes', async () => {
  const services = await renderOnDevice('phone');
  await openBin('Top', 'B001');
  await pressControl('Edit items');
  await enterText('Add an item', 'Stove');
  await changeDevice(services, 'book');
  expect(screen.getByDisplayValue('Stove')).toBeOnTheScreen();
});
