import times from 'lodash/times';

import { RECOGNITION_TIMEOUT_MS } from './createRecognitionQueue';
import { openTestDraftStore } from '../../../test/support/openTestDraftStore';
import { saveBinContents } from '../commands/itemCommands';

let device;
const getPhotos = (draftStore = device.draftStore) => draftStore.getDraft(device.binId).photos;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  device = await openTestDraftStore();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('recognizes a photo in the given language', async () => {
  await device.draftStore.addPhoto(device.binId, 'file:///camera.jpg', 'es');
  await advanceTime(0);

  const fileUri = device.services.photoStore.getUri(getPhotos()[0].fileRef);
  expect(device.services.recognizer.requests).toEqual([{ fileUri, locale: 'es' }]);
});

test('fails a photo after 15 seconds, without asking again', async () => {
  device.services.recognizer.queuePending();
  await device.addPhoto();

  await advanceTime(15000);

  expect(getPhotos()).toMatchObject([{ status: 'failed', errorCode: 'RECOGNITION_TIMEOUT' }]);
  expect(device.services.recognizer.requests).toHaveLength(1);
});

test('starts the timeout of a waiting photo at its own turn', async () => {
  times(2, device.services.recognizer.queuePending);
  await device.addPhoto();
  await device.addPhoto();

  await advanceTime(2 * RECOGNITION_TIMEOUT_MS - 1);

  expect(getPhotos().map((photo) => photo.status)).toEqual(['failed', 'pending']);
});

test('ignores a result that arrives after the draft was removed', async () => {
  const resolveItems = device.services.recognizer.queuePending();
  await device.addPhoto();
  await device.draftStore.removeDraft(device.binId);

  resolveItems(['Tent']);
  await advanceTime(0);

  expect((await device.restartDraftStore()).getDraft(device.binId)).toBeNull();
});

test('does not recognize a photo that was removed while it waited', async () => {
  device.services.recognizer.queuePending();
  await device.addPhoto();
  await device.addPhoto();

  await device.draftStore.removePhoto(device.binId, getPhotos()[1].fileRef);
  await advanceTime(RECOGNITION_TIMEOUT_MS);

  expect(device.services.recognizer.requests).toHaveLength(1);
});

test('marks a photo as interrupted after a force quit during its recognition', async () => {
  device.services.recognizer.queuePending();
  await device.addPhoto();

  const draftStore = await device.restartDraftStore();

  expect(getPhotos(draftStore)).toMatchObject([{ errorCode: 'RECOGNITION_INTERRUPTED' }]);
});

test('rejects a seventh photo and keeps no file of it', async () => {
  await Promise.all(times(6, device.addPhoto));

  await expect(device.addPhoto()).rejects.toMatchObject({ code: 'DRAFT_FULL' });
  expect(device.services.photoStore.listFileRefs()).toHaveLength(6);
});

test('drops a draft that was saved just before a force quit, and keeps its file', async () => {
  await device.addPhoto();
  await device.store.run(saveBinContents, { binId: device.binId, items: [], photos: getPhotos() });

  const draftStore = await device.restartDraftStore();

  expect(draftStore.getDraft(device.binId)).toBeNull();
  expect(device.services.photoStore.listFileRefs()).toHaveLength(1);
});

test('drops the draft and the files of a bin that is no longer on the device', async () => {
  await device.addPhoto();
  await device.store.run((transaction) => transaction.removeZone('own'));

  await device.restartDraftStore();

  expect(device.services.photoStore.listFileRefs()).toEqual([]);
});

test('reads the other drafts when one is malformed', async () => {
  await device.addPhoto();
  await device.services.keyValueStore.write('captureDraft:other', 'not a draft');

  expect(getPhotos(await device.restartDraftStore())).toHaveLength(1);
});

test('keeps a draft in memory when it cannot be written', async () => {
  device.services.keyValueStore.write = () => Promise.reject(new Error('The disk is full'));

  await device.addPhoto();

  expect(getPhotos()).toHaveLength(1);
});
