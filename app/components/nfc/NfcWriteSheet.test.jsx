import { act, screen } from '@testing-library/react-native';

import { createFakeNfc } from '../../../test/fakes/createFakeNfc';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openWriteSheet, presentTag, receiveLink } from '../../../test/support/labelFlows';
import { readStoredSnapshot } from '../../../test/support/openTestStore';
import { flushTasks, pressControl, renderApp } from '../../../test/support/renderApp';
import { buildBinLink } from '../../utils/links/binLinks';

const LOCATIONS = { Garage: { 'Top shelf': [{ code: 'B003' }] } };
const PROMPT = 'Hold your phone near the tag';

async function startWriting(nfc = createFakeNfc()) {
  const services = createFakeServices({ nfc });
  const [bin] = (await renderApp({ services, locations: LOCATIONS })).snapshot.bins;
  await openWriteSheet(services, bin);
  return { services, bin };
}

async function failSession({ nfc }, code) {
  nfc.failSession(code);
  await flushTasks();
}

const createDisabledNfc = () => Object.assign(createFakeNfc(), { isEnabled: false });

test('hides "Write NFC tag" on a device without NFC', async () => {
  const services = createFakeServices({ nfc: createFakeNfc({ isSupported: false }) });
  const { snapshot } = await renderApp({ services, locations: LOCATIONS });
  await receiveLink(services, buildBinLink(snapshot.bins[0].id));
  await pressControl('Bin options');
  expect(screen.getByText('Delete bin')).toBeOnTheScreen();
  expect(screen.queryByText('Write NFC tag')).toBeNull();
});

test('asks for a tag while it waits', async () => {
  await startWriting();
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

test('leaves the waiting state to the system sheet where there is one', async () => {
  const { services } = await startWriting(createFakeNfc({ hasSystemSheet: true }));
  expect(services.nfc.isWaiting()).toBe(true);
  expect(screen.queryByText(PROMPT)).toBeNull();
});

test('confirms a written tag', async () => {
  const { services } = await startWriting();
  await presentTag(services, {});
  expect(screen.getByText('Tag ready')).toBeOnTheScreen();
});

test('stores the written link as the tagId of the bin', async () => {
  const { services, bin } = await startWriting();
  await presentTag(services, {});
  expect((await readStoredSnapshot(services)).bins[0].tagId).toBe(buildBinLink(bin.id));
});

test('ends the session on Cancel', async () => {
  const { services } = await startWriting();
  await pressControl('Cancel');
  expect(services.nfc.isWaiting()).toBe(false);
});

test('says so when the user cancels the system sheet', async () => {
  const { services } = await startWriting(createFakeNfc({ hasSystemSheet: true }));
  await failSession(services, 'NFC_CANCELLED');
  expect(screen.getByText('Tag writing cancelled')).toBeOnTheScreen();
});

test.each([
  ['TAG_LOCKED', 'This tag is locked'],
  ['TAG_TOO_SMALL', 'This tag is too small'],
  ['TAG_LOST', 'The tag moved away'],
  ['TAG_UNSUPPORTED', 'This tag isn’t compatible'],
  ['NFC_TIMEOUT', 'No tag found'],
  ['NFC_BUSY', 'NFC is busy'],
  ['NFC_FAILED', 'That didn’t work'],
])('explains %s', async (code, expectedTitle) => {
  const { services } = await startWriting();
  await failSession(services, code);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('writes the tag on a second attempt', async () => {
  const { services, bin } = await startWriting();
  await failSession(services, 'TAG_LOST');
  await pressControl('Try again');
  const tag = {};
  await presentTag(services, tag);
  expect(tag.url).toBe(buildBinLink(bin.id));
});

test('offers the settings when NFC is turned off', async () => {
  const { services } = await startWriting(createDisabledNfc());
  await pressControl('Open Settings');
  expect(services.nfc.settingsOpenCount).toBe(1);
});

test('waits for a tag once the user returns with NFC turned on', async () => {
  const { services } = await startWriting(createDisabledNfc());
  act(() => services.appState.setForeground(false));
  services.nfc.isEnabled = true;
  act(() => services.appState.setForeground(true));
  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});
