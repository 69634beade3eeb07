import { act } from '@testing-library/react-native';

import { syncDevices } from './openSyncDevice';
import { flushTasks, openTab, pressControl, renderApp } from './renderApp';
import { openPhone } from './syncFixtures';
import { createFakeServices } from '../fakes/createFakeServices';

/**
 * Renders the app on a new device, once Ana's `phone` has uploaded her garage. The device is Ana's
 * own, or with `role` that of her household member Ben. `prepare(fixture)` runs before the launch.
 */
export async function renderSyncedApp({ role, prepare, ...serviceOptions } = {}) {
  const { cloud, phone } = await openPhone();
  await syncDevices(phone);
  if (role) cloud.putParticipant('Ana', { userName: 'Ben', role });
  const services = createFakeServices({ cloud, userName: role ? 'Ben' : 'Ana', ...serviceOptions });
  const fixture = { cloud, phone, services, cloudStore: services.cloudStore };
  await prepare?.(fixture);
  await renderApp({ services });
  return fixture;
}

/** Runs `change` outside the app, as another device or the system would, and renders its effects. */
export async function applyExternalChange(change) {
  await act(async () => {
    await change();
  });
  await flushTasks();
}

export async function openSettingsRow(name) {
  await openTab('Settings');
  await pressControl(name);
}

export async function openFirstBin() {
  await openTab('Shelves');
  await pressControl(/^Top shelf/);
  await pressControl(/^B001/);
}
