import { screen } from '@testing-library/react-native';

import { openBin } from '../../test/support/navigateApp';
import { getItemNames, readStoredSnapshot } from '../../test/support/openTestStore';
import { enterText, pressControl, renderApp, submitText } from '../../test/support/renderApp';

async function renderEditor() {
  const { services } = await renderApp({ locations: { Garage: { Top: [{ items: ['Tent'] }] } } });
  await openBin('Top', 'B001');
  await pressControl('Edit items');
  const readBin = async () => (await readStoredSnapshot(services)).bins[0];
  return { database: services.database, readBin };
}

test('enters ten items with ten names and ten presses of Return', async () => {
  const { readBin } = await renderEditor();
  const names = Array.from({ length: 10 }, (_, index) => `Peg ${index + 1}`);
  for (const name of names) await submitText('Add an item', name);
  await pressControl('Save');
  expect(getItemNames(await readBin())).toEqual(['Tent', ...names]);
});

test('saves a name that was typed without pressing Return', async () => {
  const { readBin } = await renderEditor();
  await enterText('Add an item', 'Rope');
  await pressControl('Save');
  expect(getItemNames(await readBin())).toEqual(['Tent', 'Rope']);
});

test('saves the brand and quantity from the item sheet', async () => {
  const { readBin } = await renderEditor();
  await pressControl('Edit Tent');
  await enterText('Brand', 'Coleman');
  await submitText('Quantity', '250');
  await pressControl('Save');
  expect((await readBin()).items).toMatchObject([{ brand: 'Coleman', quantity: 250 }]);
});

test('keeps a name that is too long in the field, with the limit', async () => {
  await renderEditor();
  await submitText('Add an item', 'a'.repeat(61));
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('a'.repeat(61));
  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

test('leaves without asking when nothing changed', async () => {
  await renderEditor();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Edit items' })).toBeOnTheScreen();
});

test('asks before leaving with unsaved edits', async () => {
  await renderEditor();
  await submitText('Add an item', 'Rope');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when the disk is full', () => {
  async function saveOnFullDisk() {
    const editor = await renderEditor();
    await submitText('Add an item', 'Rope');
    editor.database.fillDisk();
    await pressControl('Save');
    return editor;
  }

  test('shows a message', async () => {
    await saveOnFullDisk();
    expect(screen.getByText(/may be out of space/)).toBeOnTheScreen();
  });

  test('changes nothing', async () => {
    const { readBin } = await saveOnFullDisk();
    expect(getItemNames(await readBin())).toEqual(['Tent']);
  });

  test('keeps what was typed for the next Save', async () => {
    const { database, readBin } = await saveOnFullDisk();
    database.freeDisk();
    await pressControl('Save');
    expect(getItemNames(await readBin())).toEqual(['Tent', 'Rope']);
  });
});
