import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { readStoredBin, renderBinDetail } from '../../test/support/captureFlow';
import { pressControl } from '../../test/support/renderApp';

async function renderViewer({ photoCount, zone }) {
  const services = createFakeServices();
  const fileRefs = await Promise.all(
    times(photoCount, () => services.photoStore.importPhoto('file:///camera.jpg')),
  );
  await renderBinDetail({ services, zone, bins: [{ fileRefs }] });
  await pressControl(`Enlarge photo 1 of ${photoCount}`);
  return { services, fileRefs };
}

const readStoredFileRefs = async (services) =>
  (await readStoredBin(services)).photos.map((photo) => photo.fileRef);

test('deletes the photo that is shown', async () => {
  const { services, fileRefs } = await renderViewer({ photoCount: 2 });
  await pressControl('Photo 2 of 2', 'radio');

  await pressControl('Delete photo');

  expect(await readStoredFileRefs(services)).toEqual([fileRefs[1]]);
});

test('returns to the bin after its last photo is deleted', async () => {
  await renderViewer({ photoCount: 1 });

  await pressControl('Delete photo');

  expect(await screen.findByRole('button', { name: 'Bin options' })).toBeOnTheScreen();
});

test('restores a deleted photo on Undo', async () => {
  const { services, fileRefs } = await renderViewer({ photoCount: 1 });
  await pressControl('Delete photo');

  await pressControl('Undo');

  expect(await readStoredFileRefs(services)).toEqual(fileRefs);
});

test('offers a viewer no way to delete', async () => {
  await renderViewer({ photoCount: 1, zone: { id: 'shared', role: 'viewer', ownerName: 'Ana' } });

  expect(screen.getByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});
