import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeBilling } from '../../../test/fakes/createFakeBilling';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { readStoredSnapshot } from '../../../test/support/openTestStore';
import { openTab, pressControl, renderApp } from '../../../test/support/renderApp';

async function openSettings({ binCount = 3, ...billingOptions } = {}) {
  const { services } = await renderApp({
    services: createFakeServices({ billing: createFakeBilling(billingOptions) }),
    locations: { Garage: { 'Top shelf': times(binCount, () => ({})) } },
  });
  await openTab('Settings');
  return services;
}

describe('PurchaseCard', () => {
  test.each([
    [{ binCount: 3 }, '3 of 5 bins'],
    [{ binCount: 7 }, 'Unlock to add more bins'],
    [{ source: 'purchase' }, 'Unlocked by your purchase'],
    [{ source: 'family' }, 'Unlocked by your family'],
  ])('with %j reads "%s"', async (options, text) => {
    await openSettings(options);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('PurchaseSheet', () => {
  test('disables the purchase until the price has loaded', async () => {
    const { billing } = await openSettings();
    billing.getProduct = () => new Promise(() => {});
    await pressControl('Unlock');
    expect(screen.getByRole('button', { name: 'Getting the price' })).toBeDisabled();
  });

  test('says when the store is unreachable', async () => {
    await openSettings({ outcome: 'unreachable' });
    await pressControl('Unlock');
    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
  });

  test("shows the store's price on a retry", async () => {
    const { billing } = await openSettings({ outcome: 'unreachable', displayPrice: '¥1,500' });
    await pressControl('Unlock');
    billing.outcome = 'success';
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Unlock for ¥1,500' })).toBeEnabled();
  });

  test('says when there is nothing to restore', async () => {
    await openSettings();
    await pressControl('Unlock');
    await pressControl('Restore purchase');
    expect(screen.getByText(/^No purchase found/)).toBeOnTheScreen();
  });

  test("records the purchase in the zone, for the household's editors", async () => {
    const services = await openSettings();
    await pressControl('Unlock');
    await pressControl('Unlock for $9.99');
    expect((await readStoredSnapshot(services)).zones[0].isUnlocked).toBe(true);
  });
});

describe('RestorePurchaseRow', () => {
  test.each([
    [{ restorableSource: 'purchase' }, /^Purchase restored/],
    [{}, /^No purchase found/],
    [{ outcome: 'unreachable' }, /^Couldn’t reach the store/],
  ])('with %j answers %s', async (options, message) => {
    await openSettings(options);
    await pressControl('Restore purchase');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
