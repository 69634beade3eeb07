import { syncDevices } from '../../test/support/openSyncDevice';
import { getBinByCode, getItemNames, getShelfByName } from '../../test/support/openTestStore';
import {
  addItem,
  addPhoto,
  deleteBin,
  getBin,
  getNotices,
  listItemNames,
  openTwoDevices,
  renameFirstItem,
} from '../../test/support/syncFixtures';
import { deleteRecords, restoreRecords } from '../store/commands/deleteCommands';
import { moveBins, moveItems } from '../store/commands/moveCommands';
import { purgeRecords } from '../store/commands/purgeCommands';
import { listDeletedRecords } from '../store/deletedEntries';
import { OWN_ZONE_ID } from '../utils/records/recordTypes';

const LOCATIONS = {
  Garage: {
    'Top shelf': [{ code: 'B001', labelAlias: 'TOOLS', items: ['Hammer', 'Saw'] }],
    Floor: [{ code: 'B002' }],
  },
};
const WHOLE_BIN = { labelAlias: 'TOOLS', items: [{ name: 'Hammer' }, { name: 'Saw' }] };

let phone;
let tablet;
let binId;
let topShelfId;
let floorId;

beforeEach(async () => {
  ({ phone, tablet } = await openTwoDevices({ locations: LOCATIONS }));
  binId = getBin(phone).id;
  topShelfId = getShelfByName(phone.store.getSnapshot(), 'Top shelf').id;
  floorId = getShelfByName(phone.store.getSnapshot(), 'Floor').id;
});

const purgeRecord = ({ store }, id) =>
  store.run(purgeRecords, { targets: [{ zoneId: OWN_ZONE_ID, id }] });

async function deleteAndPurge(device, id) {
  await device.store.run(deleteRecords, { ids: [id] });
  await purgeRecord(device, id);
}

const moveBinToFloor = ({ store }) =>
  store.run(moveBins, { moves: [{ id: binId, parentId: floorId }] });

const serializeRecords = ({ store }) => JSON.stringify(store.reader.listRecords(OWN_ZONE_ID));

/** Makes the device's next pull return one row a page, children before their parents. */
function reverseNextPull({ cloudStore }) {
  const { read } = cloudStore;
  let page = null;
  cloudStore.read = async (request) => {
    page ??= await read(request);
    const records = page.records.splice(-1);
    if (page.records.length > 0) return { records, cursor: request.cursor, hasMore: true };
    cloudStore.read = read;
    return { ...page, records };
  };
}

describe('a bin that one device moves off a shelf that another removes for good', () => {
  test('keeps its contents when the move syncs first', async () => {
    await moveBinToFloor(tablet);
    await deleteAndPurge(phone, topShelfId);
    await syncDevices(tablet, phone, tablet, phone);
    expect([getBin(phone), getBin(tablet)]).toMatchObject([WHOLE_BIN, WHOLE_BIN]);
  });

  test('keeps its contents when the purge syncs first', async () => {
    await moveBinToFloor(tablet);
    await deleteAndPurge(phone, topShelfId);
    await syncDevices(phone, tablet, phone);
    expect([getBin(phone), getBin(tablet)]).toMatchObject([WHOLE_BIN, WHOLE_BIN]);
  });

  test('keeps its contents when the purge syncs between the pull and the push of the move', async () => {
    await moveBinToFloor(tablet);
    await deleteAndPurge(phone, topShelfId);
    tablet.cloudStore.interceptOnce('write', (request, send) => syncDevices(phone).then(send));
    await syncDevices(tablet, tablet, phone);
    expect([getBin(phone), getBin(tablet)]).toMatchObject([WHOLE_BIN, WHOLE_BIN]);
  });

  test('gets its photo files back', async () => {
    const fileRef = await addPhoto(phone);
    await syncDevices(phone, tablet);
    await moveBinToFloor(tablet);
    await deleteAndPurge(phone, topShelfId);
    await syncDevices(phone, tablet, phone);
    expect(phone.photoStore.listFileRefs()).toEqual([fileRef]);
  });

  test('causes no notice', async () => {
    await moveBinToFloor(tablet);
    await deleteAndPurge(phone, topShelfId);
    await syncDevices(phone, tablet, phone);
    expect([...getNotices(phone), ...getNotices(tablet)]).toEqual([]);
  });
});

test('keeps only the item that one device moved out of a bin that another purged', async () => {
  const getOtherBin = ({ store }) => getBinByCode(store.getSnapshot(), 'B002');
  const moves = [{ id: getBin(tablet).items[0].id, parentId: getOtherBin(tablet).id }];
  await tablet.store.run(moveItems, { moves });
  await deleteAndPurge(phone, binId);
  await syncDevices(phone, tablet, phone);
  expect(getItemNames(getOtherBin(phone))).toEqual(['Hammer']);
  expect(serializeRecords(tablet)).not.toContain('Saw');
});

test('keeps a bin that one device restored while another purged it', async () => {
  await deleteBin(phone);
  await syncDevices(phone, tablet);
  await tablet.store.run(restoreRecords, { ids: [binId] });
  await purgeRecord(phone, binId);
  await syncDevices(tablet, phone, tablet, phone);
  expect([getBin(phone), getBin(tablet)]).toMatchObject([WHOLE_BIN, WHOLE_BIN]);
});

test('erases purged items that arrive on earlier pages than their shelf', async () => {
  await deleteAndPurge(phone, topShelfId);
  await syncDevices(phone);
  reverseNextPull(tablet);
  await syncDevices(tablet);
  expect(serializeRecords(tablet)).not.toMatch(/Hammer|Saw|TOOLS/);
});

test('erases purged items whose bin was restored after the purge', async () => {
  await deleteAndPurge(phone, binId);
  await phone.store.run(restoreRecords, { ids: [binId] });
  await addItem(phone, 'Drill');
  await syncDevices(phone, tablet);
  expect(listItemNames(tablet)).toEqual(['Drill']);
});

test('erases an item that was added to a purged bin and purged after its shelf was restored', async () => {
  await addItem(tablet, 'Drill');
  await deleteAndPurge(phone, topShelfId);
  await phone.store.run(restoreRecords, { ids: [topShelfId], fallbackName: 'Restored' });
  await syncDevices(phone, tablet, phone);
  phone.clock.advance(1000);
  await purgeRecord(phone, binId);
  await syncDevices(phone, tablet);
  expect(serializeRecords(tablet)).not.toContain('Drill');
});

test('lists a purged item again once a later edit gives it content', async () => {
  const { id } = getBin(phone).items[0];
  await deleteAndPurge(phone, id);
  tablet.clock.advance(1000);
  await renameFirstItem(tablet, 'Mallet');
  await syncDevices(phone, tablet, phone);
  const { reader, getSnapshot } = phone.store;
  expect(listDeletedRecords({ reader, snapshot: getSnapshot() })).toMatchObject([{ id }]);
});
