import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeLinking } from '../../test/fakes/basicFakes';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { flushTasks, renderApp } from '../../test/support/renderApp';

const LOCATIONS = { Garage: { Floor: [{ items: ['Snow boots'] }] } };

const launchApp = (overrides) =>
  renderApp({ services: createFakeServices(overrides), locations: LOCATIONS });

test('indexes the inventory after the launch', async () => {
  const { services } = await launchApp();
  await waitFor(() => expect(services.systemSearch.entriesById.size).toBe(1));
});

test('indexes without waiting when the app goes to the background', async () => {
  const { services } = await launchApp();
  act(() => services.appState.setForeground(false));
  await flushTasks();
  expect(services.systemSearch.entriesById.size).toBe(1);
});

test('opens the bin of a tapped entry', async () => {
  const { services, snapshot } = await launchApp();
  act(() => services.systemSearch.tapEntry(snapshot.bins[0].id));
  expect(await screen.findByText('Snow boots')).toBeOnTheScreen();
});

test('opens Find with the query of the link that launched the app', async () => {
  await launchApp({ linking: createFakeLinking({ initialUrl: 'lidless://find?q=my+snow+boots' }) });
  expect(await screen.findByDisplayValue('snow boots')).toBeOnTheScreen();
});

test('opens Find for a link that arrives while the app runs', async () => {
  const { services } = await launchApp();
  act(() => services.linking.emitUrl('lidless://find?q=boots'));
  expect(await screen.findByText('1 item in 1 bin')).toBeOnTheScreen();
});
