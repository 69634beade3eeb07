import { screen } from '@testing-library/react-native';

import { openTestStore } from '../support/openTestStore';
import { openTab, renderApp } from '../support/renderApp';

test('shows "Add your first shelf" on a fresh install', async () => {
  await renderApp();
  await openTab('Shelves');
  expect(await screen.findByText('Add your first shelf')).toBeOnTheScreen();
});

test('stores no demo data on a fresh install', async () => {
  const { services } = await renderApp();
  await openTab('Shelves');
  const { reader } = await openTestStore({ database: services.database });
  expect(reader.listZones().flatMap(({ id }) => reader.listRecords(id))).toEqual([]);
});
