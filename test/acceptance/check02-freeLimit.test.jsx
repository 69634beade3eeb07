import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeServices } from '../fakes/createFakeServices';
import { readStoredSnapshot } from '../support/openTestStore';
import { flushTasks, openTab, pressControl, renderApp } from '../support/renderApp';

const SHEET_TITLE = 'Room for every bin';
const UNLOCK_LABEL = 'Unlock for $9.99';

const countStoredBins = async (services) => (await readStoredSnapshot(services)).bins.length;

function renderWithBins(binCount, billingOptions) {
  return renderApp({
    services: createFakeServices({ billing: createFakeBilling(billingOptions) }),
    locations: { Garage: { 'Top shelf': times(binCount, () => ({})) } },
  });
}

async function addBin() {
  await openTab('Shelves');
  await pressControl(/^Top shelf/);
  await pressControl('New bin');
}

test('creates the fifth bin without a purchase', async () => {
  const { services } = await renderWithBins(4);
  await addBin();
  expect(await countStoredBins(services)).toBe(5);
});

test('shows the purchase sheet and does not create the sixth bin', async () => {
  const { services } = await renderWithBins(5);
  await addBin();
  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  expect(await countStoredBins(services)).toBe(5);
});

test('creates the sixth bin after the purchase', async () => {
  const { services } = await renderWithBins(5);
  await addBin();
  await pressControl(UNLOCK_LABEL);
  expect(await countStoredBins(services)).toBe(6);
});

test('creates the sixth bin after a restore', async () => {
  const { services } = await renderWithBins(5, { restorableSource: 'purchase' });
  await addBin();
  await pressControl('Restore purchase');
  expect(await countStoredBins(services)).toBe(6);
});

test('creates the sixth bin when a pending purchase is approved', async () => {
  const { services } = await renderWithBins(5, { outcome: 'pending' });
  await addBin();
  await pressControl(UNLOCK_LABEL);
  act(() => services.billing.completePurchase());
  await flushTasks();
  expect(await countStoredBins(services)).toBe(6);
});

test.each([
  ['cancelled', /You weren’t charged/],
  ['failed', /didn’t go through/],
  ['pending', /^Waiting for approval/],
])('explains a %s purchase and creates no bin', async (outcome, message) => {
  const { services } = await renderWithBins(5, { outcome });
  await addBin();
  await pressControl(UNLOCK_LABEL);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await countStoredBins(services)).toBe(5);
});

test('keeps the unlock at a launch without the store', async () => {
  const { services } = await renderWithBins(5, { source: 'purchase' });
  screen.unmount();
  services.billing.outcome = 'unreachable';
  await renderApp({ services });
  await addBin();
  expect(await countStoredBins(services)).toBe(6);
});

test('keeps every bin after a refund and blocks only a new one', async () => {
  const { services } = await renderWithBins(7, { source: 'purchase' });
  services.billing.source = null;
  act(() => services.appState.setForeground(true));
  await addBin();
  expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  expect(await countStoredBins(services)).toBe(7);
});

test("does not count a household's bins against the user's limit", async () => {
  const services = createFakeServices();
  const zone = { id: 'household', role: 'editor', ownerName: 'Ana' };
  await renderApp({ services, zone, locations: { Attic: { Floor: times(5, () => ({})) } } });
  screen.unmount();
  await renderApp({ services, locations: { Garage: { 'Top shelf': [{}] } } });
  await addBin();
  expect(await countStoredBins(services)).toBe(7);
});
