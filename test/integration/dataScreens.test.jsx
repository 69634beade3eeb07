import { act, screen, waitFor } from '@testing-library/react-native';
import pick from 'lodash/pick';

import { deleteRecords } from '../../app/store/commands/deleteCommands';
import { buildBinLink } from '../../app/utils/links/binLinks';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  buildFileRef,
  createBackupBytes,
  encodeLines,
  openDataDevice,
} from '../support/dataExchange';
import { readStoredSnapshot } from '../support/openTestStore';
import { openTab, pressControl, renderApp } from '../support/renderApp';

const fileRef = buildFileRef(1);
const toolsBin = { code: 'B014', labelAlias: 'TOOLS', items: ['Hammer'], fileRefs: [fileRef] };
const locations = { Garage: { Rack: [toolsBin] } };

/** Seeds a device, deletes what `selectDeleted(snapshot)` lists, and opens a row of Settings. */
async function openSettingsRow(name, { selectDeleted = () => [], ...seed } = {}) {
  const services = createFakeServices();
  const { store } = await openDataDevice({ ...pick(services, 'database', 'photoStore'), ...seed });
  await store.run(deleteRecords, { ids: selectDeleted(store.getSnapshot()).map(({ id }) => id) });
  await renderApp({ services });
  await openTab('Settings');
  await pressControl(name);
  return services;
}

const openBackupScreen = (seed) => openSettingsRow(/Back up and/, seed);
const openRecentlyDeleted = (seed) => openSettingsRow(/Recently deleted/, seed);

async function pickFile({ fileExchange }, rowName, bytes) {
  const file = fileExchange.setNextFile(bytes);
  await pressControl(rowName);
  return file;
}

async function waitForSharedBytes({ shareSheet, fileExchange }) {
  await waitFor(() => expect(shareSheet.sharedEntries).toHaveLength(1));
  return fileExchange.getWrittenBytes(shareSheet.sharedEntries[0].uri);
}

describe('backup', () => {
  test('an old printed label opens its bin after a restore on a new phone', async () => {
    const oldPhone = await openBackupScreen({ locations });
    const labelUrl = buildBinLink((await readStoredSnapshot(oldPhone)).bins[0].id);
    await pressControl('Back up now');
    const bytes = await waitForSharedBytes(oldPhone);
    screen.unmount();

    const newPhone = await openBackupScreen();
    await pickFile(newPhone, /Restore from a backup/, bytes);
    await pressControl('Restore');
    await screen.findByText('Backup restored');
    await act(async () => newPhone.linking.emitUrl(labelUrl));

    expect(await screen.findByText('Hammer')).toBeOnTheScreen();
  });

  test('asks before leaving out a photo that is not on this device', async () => {
    const services = await openBackupScreen({ locations });
    await act(() => services.photoStore.removePhoto(fileRef));
    await pressControl('Back up now');
    expect(await screen.findByText('1 photo isn’t on this device')).toBeOnTheScreen();
  });

  test('says so when the disk is full, and shares nothing', async () => {
    const services = await openBackupScreen({ locations });
    services.fileExchange.fillDisk();
    await pressControl('Back up now');
    expect(await screen.findByText(/may be out of space/)).toBeOnTheScreen();
    expect(services.shareSheet.sharedEntries).toEqual([]);
  });

  test('shares nothing after Cancel', async () => {
    const services = await openBackupScreen({ locations });
    let finishRead;
    services.photoStore.readBytes = () => new Promise((resolve) => (finishRead = resolve));
    await pressControl('Back up now');
    await waitFor(() => expect(finishRead).toBeDefined());
    await pressControl('Cancel');
    await act(async () => finishRead(encodeLines('JPEG')));
    await waitFor(() => expect(screen.queryByText('Making your backup')).toBeNull());
    expect(services.shareSheet.sharedEntries).toEqual([]);
  });

  test('refuses a damaged file before writing anything', async () => {
    const bytes = await createBackupBytes(await openDataDevice({ locations }));
    bytes[Buffer.from(bytes).indexOf('JPEG')] ^= 1;
    const services = await openBackupScreen();
    await pickFile(services, /Restore from a backup/, bytes);
    expect(await screen.findByText(/This backup is damaged/)).toBeOnTheScreen();
    expect((await readStoredSnapshot(services)).locations).toEqual([]);
  });

  test('has nothing to restore from a backup of the current inventory', async () => {
    const services = await openBackupScreen({ locations });
    await pressControl('Back up now');
    await pickFile(services, /Restore from a backup/, await waitForSharedBytes(services));
    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('a viewer can export, and sees no control that writes', async () => {
    await openBackupScreen({ locations, zone: { id: 'cabin', role: 'viewer' } });
    expect(await screen.findByText('Export as CSV')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Restore from|Import a CSV|Recently deleted/, { hidden: true }),
    ).toBeNull();
  });
});

describe('CSV', () => {
  test('shares the export', async () => {
    const services = await openBackupScreen({ locations });
    await pressControl(/Export as CSV/);
    const text = Buffer.from(await waitForSharedBytes(services)).toString();
    expect(text).toContain('Garage,Rack,B014,TOOLS,Hammer,,1');
  });

  test('the preview counts the additions and gives the reason for a skipped row', async () => {
    const services = await openBackupScreen();
    await pickFile(services, /Import a CSV/, encodeLines('Bin,Item', 'A,Tape', 'A,Glue', ',Saw'));
    expect(await screen.findByLabelText('2 items')).toBeOnTheScreen();
    expect(await screen.findByText('Row 4 skipped')).toBeOnTheScreen();
    expect(screen.getByText('It doesn’t say which bin.')).toBeOnTheScreen();
  });

  test('closing the preview imports nothing', async () => {
    const services = await openBackupScreen();
    await pickFile(services, /Import a CSV/, encodeLines('Bin,Item', 'A,Tape'));
    await screen.findByText('Ready to import');
    await pressControl('Close');
    expect((await readStoredSnapshot(services)).bins).toEqual([]);
  });

  test('an import past the free limit completes after the purchase', async () => {
    const services = await openBackupScreen();
    await pickFile(services, /Import a CSV/, encodeLines('Bin,Item', ...'ABCDEF'));
    await pressControl('Import');
    await pressControl(/Unlock for/);
    await screen.findByText('Import finished');
    expect((await readStoredSnapshot(services)).bins).toHaveLength(6);
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const services = await openBackupScreen();
    const file = await pickFile(services, /Import a CSV/, new Uint8Array(20_000_001));
    expect(await screen.findByText(/limit of 20 MB/)).toBeOnTheScreen();
    expect(file.readByteCount).toBe(0);
  });
});

describe('Recently deleted', () => {
  const selectBins = (snapshot) => snapshot.bins;

  test('restores a bin with its contents and its deleted location', async () => {
    const selectDeleted = (snapshot) => [...snapshot.bins, ...snapshot.locations];
    const services = await openRecentlyDeleted({ locations, selectDeleted });
    await pressControl('Restore TOOLS');
    expect((await readStoredSnapshot(services)).bins).toMatchObject([
      { code: 'B014', items: [{ name: 'Hammer' }], photos: [{ fileRef }] },
    ]);
  });

  test('offers the purchase when a restore would pass the free limit', async () => {
    await openRecentlyDeleted({
      locations: { Garage: { Rack: [toolsBin, {}, {}, {}, {}, {}] } },
      selectDeleted: (snapshot) => [snapshot.bins[0]],
    });
    await pressControl('Restore TOOLS');
    expect(await screen.findByRole('button', { name: /Unlock for/ })).toBeOnTheScreen();
  });

  test('shows the space that deleted photos take', async () => {
    await openRecentlyDeleted({ locations, selectDeleted: selectBins });
    expect(await screen.findByText('1 KB on this device')).toBeOnTheScreen();
  });

  test('Remove all empties the list and removes the photo files', async () => {
    const services = await openRecentlyDeleted({ locations, selectDeleted: selectBins });
    await pressControl('Remove all');
    await pressControl('Remove for good');
    expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
    expect(services.photoStore.listFileRefs()).toEqual([]);
  });

  test('keeps the photo files when removing cannot be saved', async () => {
    const services = await openRecentlyDeleted({ locations, selectDeleted: selectBins });
    await pressControl('Remove all');
    services.database.fillDisk();
    await pressControl('Remove for good');
    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(services.photoStore.listFileRefs()).toEqual([fileRef]);
  });
});
