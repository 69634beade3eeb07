import { screen, waitFor } from '@testing-library/react-native';

import { syncDevices } from '../support/openSyncDevice';
import { pressControl, renderApp } from '../support/renderApp';
import { applyExternalChange, openFirstBin, renderSyncedApp } from '../support/renderSyncedApp';
import { getBin, renameFirstItem } from '../support/syncFixtures';

let stopSecondDevice;
afterEach(() => stopSecondDevice?.());

/** Raises the quantity of the hammer in airplane mode, while the second device keeps running. */
async function editInAirplaneMode() {
  const { services, phone: secondDevice } = await renderSyncedApp();
  stopSecondDevice = secondDevice.engine.start();
  await openFirstBin();
  await applyExternalChange(() => services.network.setOnline(false));
  await pressControl('Edit items');
  await pressControl('Increase quantity of Hammer');
  await pressControl('Save');
  return { services, secondDevice };
}

const getHammerQuantity = (device) => getBin(device).items[0].quantity;

test('keeps an edit on the first device while it is in airplane mode', async () => {
  const { secondDevice } = await editInAirplaneMode();
  await syncDevices(secondDevice);
  expect(await screen.findByText('×2')).toBeOnTheScreen();
  expect(getHammerQuantity(secondDevice)).toBe(1);
});

test('gives the edit to a second device after reconnecting', async () => {
  const { services, secondDevice } = await editInAirplaneMode();
  await applyExternalChange(() => services.network.setOnline(true));
  await waitFor(() => expect(getHammerQuantity(secondDevice)).toBe(2));
});

test('gives the edit to a second device when the app was closed before reconnecting', async () => {
  const { services, secondDevice } = await editInAirplaneMode();
  screen.unmount();
  services.network.setOnline(true);
  await renderApp({ services });
  await waitFor(() => expect(getHammerQuantity(secondDevice)).toBe(2));
});

test("shows another device's edit on the open Bin Detail", async () => {
  const { phone } = await renderSyncedApp();
  await openFirstBin();
  await renameFirstItem(phone, 'Mallet');
  await applyExternalChange(() => syncDevices(phone));
  expect(await screen.findByText('Mallet')).toBeOnTheScreen();
});
