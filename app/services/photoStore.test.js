import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoStore } from './photoStore';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// An "image" here is a file that holds its size as JSON.
jest.mock('expo-image-manipulator', () => {
  const fileSystem = require('expo-file-system');

  const createImage = ({ width, height }) => ({
    width,
    height,
    release() {},
    async saveAsync() {
      const file = new fileSystem.File(fileSystem.Paths.cache, `${Math.random()}.jpg`);
      file.write(JSON.stringify({ width, height }));
      return { uri: file.uri };
    },
  });

  function manipulate(source) {
    let size =
      typeof source === 'string' ? JSON.parse(new fileSystem.File(source).textSync()) : source;
    return {
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      renderAsync: async () => createImage(size),
      release() {},
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const FILE_REF = '0b0e4c3e-7a52-4d7e-9d53-6f1f0c6a2b11.jpg';
const encodeImage = (width, height) => new TextEncoder().encode(JSON.stringify({ width, height }));
const readSize = (uri) => JSON.parse(new File(uri).textSync());
const listCachedFiles = () => new Directory(Paths.cache).list();

function writeSourceImage(width, height) {
  const file = new File(Paths.cache, 'source.jpg');
  file.write(encodeImage(width, height));
  return file.uri;
}

afterEach(() => {
  [...listCachedFiles(), ...new Directory(Paths.document).list()].forEach((entry) =>
    entry.delete(),
  );
});

test.each([
  [[3072, 4096], { width: 1536, height: 2048 }],
  [[4096, 3072], { width: 2048, height: 1536 }],
  [[640, 480], { width: 640, height: 480 }],
])('imports a photo of %j as %j', async (sourceSize, expectedSize) => {
  const photoStore = createPhotoStore();

  const fileRef = await photoStore.importPhoto(writeSourceImage(...sourceSize));

  expect(readSize(photoStore.getUri(fileRef))).toEqual(expectedSize);
});

test('leaves no temporary file after an import', async () => {
  await createPhotoStore().importPhoto(writeSourceImage(4096, 3072));

  expect(listCachedFiles()).toEqual([]);
});

test('copies a downloaded photo unchanged and makes its thumbnail', async () => {
  const photoStore = createPhotoStore();

  await photoStore.copyPhoto(FILE_REF, writeSourceImage(4096, 2048));

  expect(readSize(photoStore.getUri(FILE_REF))).toEqual({ width: 4096, height: 2048 });
  expect(readSize(photoStore.getThumbnailUri(FILE_REF))).toEqual({ width: 512, height: 256 });
});

test('lists the stored photos after a restart', async () => {
  await createPhotoStore().writeBytes(FILE_REF, encodeImage(1600, 1200));

  expect(createPhotoStore().listFileRefs()).toEqual([FILE_REF]);
});

test('reduces a photo to 800 px', async () => {
  const photoStore = createPhotoStore();
  await photoStore.writeBytes(FILE_REF, encodeImage(1600, 1200));

  const bytes = await photoStore.readReducedBytes(FILE_REF);

  expect(Array.from(bytes)).toEqual(Array.from(encodeImage(800, 600)));
});

test('stores nothing of bytes that are not an image', async () => {
  const photoStore = createPhotoStore();

  await expect(photoStore.writeBytes(FILE_REF, new Uint8Array([1, 2]))).rejects.toMatchObject({
    code: 'PHOTO_WRITE_FAILED',
  });
  expect([...photoStore.listFileRefs(), ...listCachedFiles()]).toEqual([]);
});

test('rejects a fileRef that is a path', async () => {
  await expect(createPhotoStore().writeBytes('../a.jpg', encodeImage(8, 8))).rejects.toMatchObject({
    code: 'PHOTO_WRITE_FAILED',
  });
});

test('removes a photo with its thumbnail', async () => {
  const photoStore = createPhotoStore();
  await photoStore.writeBytes(FILE_REF, encodeImage(1600, 1200));

  await photoStore.removePhoto(FILE_REF);

  expect(createPhotoStore().getByteCount(FILE_REF)).toBe(0);
  await expect(photoStore.readBytes(FILE_REF)).rejects.toMatchObject({ code: 'PHOTO_MISSING' });
});

test('has the URI ready when it reports a change', async () => {
  const photoStore = createPhotoStore();
  const reportedUris = [];
  photoStore.onChange(() => reportedUris.push(photoStore.getUri(FILE_REF)));

  await photoStore.writeBytes(FILE_REF, encodeImage(8, 8));

  expect(reportedUris).toEqual([expect.stringContaining(FILE_REF)]);
});
