import { fireEvent, screen } from '@testing-library/react-native';

import { openBin } from '../../test/support/navigateApp';
import { getBinByCode, getItemNames, readStoredSnapshot } from '../../test/support/openTestStore';
import { enterText, pressControl, renderApp, submitText } from '../../test/support/renderApp';

const DEFAULT_BINS = [{ items: ['Tent', 'Rope', 'Stove'] }, { labelAlias: 'XMAS' }];

async function renderBin(bins = DEFAULT_BINS) {
  const { services } = await renderApp({ locations: { Garage: { Top: bins, Floor: [] } } });
  await openBin('Top', 'B001');
  const readBin = async (code = 'B001') => getBinByCode(await readStoredSnapshot(services), code);
  return { readBin };
}

async function openAliasSheet() {
  await pressControl('Bin options');
  await pressControl(/Type its label/);
}

test('saves a typed alias in uppercase', async () => {
  const { readBin } = await renderBin();
  await openAliasSheet();
  await submitText('What the label says', 'camping');
  expect((await readBin()).labelAlias).toBe('CAMPING');
});

test('says when another bin has the typed alias', async () => {
  await renderBin();
  await openAliasSheet();
  await enterText('What the label says', 'xmas');
  expect(screen.getByText(/B002 has this label too/)).toBeOnTheScreen();
});

test('shows the new shelf after a move', async () => {
  await renderBin();
  await pressControl('Move');
  await pressControl(/^Floor/);
  expect(screen.getByText('Floor · Garage')).toBeOnTheScreen();
});

test('deletes the bin after a confirmation', async () => {
  const { readBin } = await renderBin();
  await pressControl('Bin options');
  await pressControl(/Delete bin/);
  await pressControl('Delete');
  expect(await readBin()).toBeUndefined();
});

test('moves the selected items to another bin', async () => {
  const { readBin } = await renderBin();
  fireEvent(screen.getByRole('button', { name: 'Tent' }), 'longPress');
  await pressControl(/Stove/, 'checkbox');
  await pressControl('Move');
  await pressControl(/B002/);
  expect(getItemNames(await readBin('B002'))).toEqual(['Tent', 'Stove']);
});

test('marks an item as taken out with its note', async () => {
  await renderBin();
  await pressControl('Tent');
  await pressControl(/Take out/);
  await submitText('Note (optional)', 'on loan');
  expect(screen.getByText('Taken out · on loan')).toBeOnTheScreen();
});

test('puts an item back with one tap', async () => {
  const { readBin } = await renderBin([{ items: [{ name: 'Tent', checkedOutAt: 1 }] }]);
  await pressControl('Put back');
  expect((await readBin()).items[0].checkedOutAt).toBeNull();
});

test('offers a new code when two bins share one', async () => {
  await renderApp({
    locations: { Garage: { Top: [{ code: 'B001' }], Floor: [{ code: 'B001' }] } },
  });
  await openBin('Top', 'B001');
  await pressControl('Give it a new code');
  expect(screen.getByText('This bin is now B002')).toBeOnTheScreen();
});
