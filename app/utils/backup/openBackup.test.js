import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import omit from 'lodash/omit';

import { MANIFEST_NAME } from './backupManifest';
import { concatenateChunks } from '../../../test/fakes/createFakeFileExchange';
import {
  buildFileRef,
  createBackupBytes,
  encodeLines,
  openBackupBytes,
  openDataDevice,
} from '../../../test/support/dataExchange';

const fileRef = buildFileRef(1);
const photoName = `photos/${fileRef}`;
const locations = { Garage: { Rack: [{ items: ['Hammer'], fileRefs: [fileRef] }] } };
const photoBytes = encodeLines(`JPEG ${fileRef}`);
let backupBytes;
let files;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await openDataDevice({ locations }));
  files = unzipSync(backupBytes);
});

const prefixNames = (prefix) => mapKeys(files, (_bytes, name) => prefix + name);

/** Finder deflates every entry, writes its sizes after the data, and adds resource forks. */
function zipLikeFinder() {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const forks = { [`__MACOSX/Copia de mamá/._${MANIFEST_NAME}`]: strToU8('fork') };
  for (const [name, bytes] of Object.entries({ ...forks, ...prefixNames('Copia de mamá/') })) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return concatenateChunks(chunks);
}

function zipLikeWindows() {
  return zipSync(mapKeys(prefixNames('Backup/'), (_bytes, name) => name.replaceAll('/', '\\')));
}

function editManifest(editValue) {
  const manifest = JSON.parse(strFromU8(files[MANIFEST_NAME]));
  return zipSync({ ...files, [MANIFEST_NAME]: strToU8(JSON.stringify(editValue(manifest))) });
}

/** Returns the backup with the low bit flipped in the byte at `offset` from the first `marker`. */
function flipBit(marker, offset = 0) {
  const bytes = backupBytes.slice();
  bytes[Buffer.from(bytes).indexOf(marker) + offset] ^= 1;
  return bytes;
}

test('writes an archive that a standard reader opens', () => {
  expect(Object.keys(files)).toEqual([MANIFEST_NAME, photoName]);
});

test.each([
  ['Finder', zipLikeFinder],
  ['Windows', zipLikeWindows],
])('reads a backup that %s zipped again', async (_tool, zipAgain) => {
  const backup = await openBackupBytes(zipAgain());
  expect(await backup.readPhoto(fileRef)).toEqual(photoBytes);
});

test('reads a photo that contains the bytes of a ZIP header', async () => {
  const device = await openDataDevice({ locations });
  const bytes = encodeLines('JPEG PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06', 'x'.repeat(80));
  await device.photoStore.writeBytes(fileRef, bytes);
  const backup = await openBackupBytes(await createBackupBytes(device));
  expect(await backup.readPhoto(fileRef)).toEqual(bytes);
});

test('drops the zone record, which holds the owner’s entitlement', async () => {
  const record = {
    id: 'zone',
    type: 'zone',
    fields: { isUnlocked: true },
    timestamps: { isUnlocked: 1 },
  };
  const backup = await openBackupBytes(editManifest((value) => ({ ...value, records: [record] })));
  expect(backup.records).toEqual([]);
});

test.each([
  ['a changed photo byte', 'BACKUP_DAMAGED', () => flipBit('JPEG')],
  ['a changed item name', 'BACKUP_DAMAGED', () => flipBit('Hammer')],
  ['a truncated download', 'BACKUP_DAMAGED', () => backupBytes.slice(0, -40)],
  [
    'an invalid record',
    'BACKUP_DAMAGED',
    () => editManifest((value) => ({ ...value, records: [{}] })),
  ],
  [
    'a path as a fileRef',
    'BACKUP_DAMAGED',
    () => editManifest((value) => ({ ...value, fileRefs: ['../a.jpg'] })),
  ],
  ['a later version', 'BACKUP_TOO_NEW', () => editManifest((value) => ({ ...value, version: 2 }))],
  ['a removed photo', 'BACKUP_INCOMPLETE', () => zipSync(omit(files, [photoName]))],
  ['two backups', 'BACKUP_AMBIGUOUS', () => zipSync({ ...files, ...prefixNames('old/') })],
  ['a password', 'BACKUP_UNSUPPORTED_ZIP', () => flipBit('PK\x01\x02', 8)],
  ['another app’s ZIP', 'BACKUP_FOREIGN', () => zipSync({ 'notes.txt': strToU8('Hello') })],
  ['a CSV file', 'BACKUP_FOREIGN', () => encodeLines('Location,Shelf,Bin,Label,Item,Brand')],
  ['an empty file', 'BACKUP_FOREIGN', () => new Uint8Array()],
])('refuses %s with %s', async (_description, code, buildBytes) => {
  await expect(openBackupBytes(buildBytes())).rejects.toMatchObject({ code });
});
