import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openTestStore } from './openTestStore';
import App from '../../app/App';
import { createFakeServices } from '../fakes/createFakeServices';

const PHONE_SIZE = { width: 390, height: 844 };

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Lets the promise chains that an interaction started finish, and renders their result. */
export function flushTasks() {
  return act(
    () => new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve)),
  );
}

/**
 * Renders the whole app on fake services, seeded with `locations` (see seedInventory). Passing the
 * `services` of an earlier render, after `screen.unmount()`, restarts that device.
 */
export async function renderApp({
  services = createFakeServices(),
  locations,
  zone,
  windowSize = PHONE_SIZE,
} = {}) {
  const { database, clock } = services;
  const snapshot = (await openTestStore({ database, clock, locations, zone })).getSnapshot();
  setWindowSize(windowSize);
  render(<App services={services} />);
  await flushTasks();
  return { services, snapshot };
}

/** Presses the control with the accessible `name`. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushTasks();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushTasks();
}

/** Types `text` into the field and presses Return. */
export async function submitText(label, text) {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushTasks();
}
