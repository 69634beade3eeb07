import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../../test/support/renderApp';

async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
}

test('keeps the chosen language after a restart', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  await pressControl(/Language/);
  await pressControl(/Español/, 'radio');
  await restartApp(services);
  expect(screen.getByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('keeps haptics off after a restart', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  await pressControl(/Haptics/, 'switch');
  await restartApp(services);
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: /Haptics/ })).not.toBeChecked();
});
