import { screen } from '@testing-library/react-native';

import {
  openBinDetail,
  readStoredBin,
  renderCapture,
  renderReview,
  takePhotos,
} from '../../test/support/captureFlow';
import { getItemNames } from '../../test/support/openTestStore';
import {
  enterText,
  flushTasks,
  pressControl,
  renderApp,
  submitText,
} from '../../test/support/renderApp';

const UNCERTAIN_SKATES = { name: 'Skates', confidence: 0.4 };
const readStoredNames = async (services) => getItemNames(await readStoredBin(services));

test('leaves an uncertain item out of the bin', async () => {
  const { services } = await renderReview({ outcomes: [['Tent', UNCERTAIN_SKATES]] });

  await pressControl('Save 1 item');

  expect(await readStoredNames(services)).toEqual(['Tent']);
});

test('saves an uncertain item that the user checked', async () => {
  const { services } = await renderReview({ outcomes: [[UNCERTAIN_SKATES]] });

  await pressControl('Skates', 'checkbox');
  await pressControl('Save 1 item');

  expect(await readStoredNames(services)).toEqual(['Skates']);
});

test('saves a corrected name', async () => {
  const { services } = await renderReview({ outcomes: [['Tarp']] });

  await pressControl('Edit Tarp');
  await enterText('Name', 'Tent');
  await pressControl('Done');
  await pressControl('Save 1 item');

  expect(await readStoredNames(services)).toEqual(['Tent']);
});

test('saves a name that was typed but not yet entered, and leaves no draft', async () => {
  const { services } = await renderReview({ outcomes: [[]] });

  await enterText('Add an item', 'Rope');
  await pressControl('Save 1 item');
  await pressControl('Done');

  expect(await readStoredNames(services)).toEqual(['Rope']);
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('merges a recognized item into the saved one of the same name', async () => {
  const { services } = await renderReview({
    bins: [{ items: ['Gloves'] }],
    outcomes: [[{ name: 'Glove', quantity: 3 }]],
  });

  await pressControl('Save 1 item');

  expect((await readStoredBin(services)).items).toMatchObject([{ name: 'Gloves', quantity: 3 }]);
});

test('shows the saved quantity beside one that recognition raised', async () => {
  await renderReview({
    bins: [{ items: ['Gloves'] }],
    outcomes: [[{ name: 'Gloves', quantity: 3 }]],
  });

  expect(screen.getByText('Was ×1')).toBeOnTheScreen();
});

test('shows progress, then adds the late items to the edited list', async () => {
  const { services } = await renderCapture();
  await takePhotos(services, [['Tent']]);
  const resolveItems = services.recognizer.queuePending();
  await pressControl('Take photo');
  await pressControl('Done');
  expect(screen.getByText('Looking at photo 2 of 2…')).toBeOnTheScreen();
  await pressControl('Tent', 'checkbox');

  resolveItems(['Tent', 'Rope']);
  await flushTasks();

  expect(screen.getByRole('checkbox', { name: 'Rope' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Tent' })).not.toBeChecked();
});

test.each([
  ['RECOGNITION_DOWNLOADING', 'Recognition is still downloading'],
  ['RECOGNITION_REFUSED', 'Recognition declined the photo'],
  ['RECOGNITION_TIMEOUT', 'Recognition took too long'],
  ['RECOGNITION_UNREACHABLE', 'Private Cloud Compute can’t be reached'],
  ['ERR_UNEXPECTED', 'Recognition didn’t work this time'],
])('names the reason for the failure %s', async (code, expectedTitle) => {
  await renderReview({ outcomes: [code] });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('lists the items of two photos when the third fails', async () => {
  await renderReview({ outcomes: [['Tent'], 'RECOGNITION_REFUSED', ['Rope']] });

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.getByText(/^1 of 3 photos wasn’t read/)).toBeOnTheScreen();
});

test('recognizes a failed photo again when the user asks', async () => {
  const { services } = await renderReview({ outcomes: ['RECOGNITION_TIMEOUT'] });
  services.recognizer.queueItems(['Tent']);

  await pressControl('Try again');

  expect(screen.getByRole('checkbox', { name: 'Tent' })).toBeChecked();
});

test('keeps the edits across a force quit', async () => {
  const { services } = await renderReview({ outcomes: [['Tent', 'Tarp']] });
  await pressControl('Tarp', 'checkbox');
  await submitText('Add an item', 'Rope');
  screen.unmount();

  await renderApp({ services });
  await openBinDetail();
  await pressControl('Resume');
  await pressControl('Save 2 items');

  expect(await readStoredNames(services)).toEqual(['Tent', 'Rope']);
});

test('keeps a half-typed name when the user goes back for another photo', async () => {
  await renderReview({ outcomes: [[]] });
  await enterText('Add an item', 'Rope');

  await pressControl('Add a photo');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: 'Edit Rope' })).toBeOnTheScreen();
});

test('keeps the list and the photo when the save fails', async () => {
  const { services } = await renderReview({ outcomes: [['Tent']] });
  services.database.fillDisk();

  await pressControl('Save 1 item');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tent' })).toBeChecked();
  expect(services.photoStore.listFileRefs()).toHaveLength(1);
});

test('enlarges a photo of the draft', async () => {
  await renderReview({ outcomes: [[], []] });

  await pressControl('Enlarge photo 2 of 2');

  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
});

test('opens the camera for the next bin of the shelf after Save', async () => {
  await renderReview({ bins: [{}, {}], outcomes: [['Tent']] });
  await pressControl('Save 1 item');

  await pressControl(/^Next: B002/);

  expect(screen.getByRole('heading', { name: 'Photos for B002' })).toBeOnTheScreen();
});

test('offers to read the label of a bin without an alias after Save', async () => {
  await renderReview({ outcomes: [['Tent']] });
  await pressControl('Save 1 item');

  await pressControl(/^Use existing label/);

  expect(screen.getByRole('heading', { name: 'Label for B001' })).toBeOnTheScreen();
});

test('makes a new bin on the same shelf after Save', async () => {
  await renderReview({ outcomes: [['Tent']] });
  await pressControl('Save 1 item');

  await pressControl(/^New bin on this shelf/);
  await pressControl('Add photos');

  expect(screen.getByRole('heading', { name: 'Photos for B002' })).toBeOnTheScreen();
});
