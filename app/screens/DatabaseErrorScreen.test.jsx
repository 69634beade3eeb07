import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { openTestStore } from '../../test/support/openTestStore';
import { openTab, pressControl, renderApp } from '../../test/support/renderApp';

async function renderWithNewerDatabase() {
  const services = createFakeServices();
  await openTestStore({ database: services.database, locations: { Garage: { Top: [] } } });
  const connection = await services.database.open();
  await connection.execAsync('PRAGMA user_version = 999');
  await renderApp({ services });
  return connection;
}

test('asks for an update when the database is newer than the app', async () => {
  await renderWithNewerDatabase();
  expect(screen.getByText(/update the app/)).toBeOnTheScreen();
});

test('shows the untouched inventory once the database opens', async () => {
  const connection = await renderWithNewerDatabase();
  await connection.execAsync('PRAGMA user_version = 1');
  await pressControl('Try again');
  await openTab('Shelves');
  expect(screen.getByText('Top')).toBeOnTheScreen();
});
