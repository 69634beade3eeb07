import { act } from '@testing-library/react-native';

import { readStoredBin, renderReview } from '../../test/support/captureFlow';
import { pressControl } from '../../test/support/renderApp';

const TENT = { name: 'Tent', brand: null, quantity: 1, confidence: 0.9 };

test('saves the items, and no photo record, of a draft photo whose file is gone', async () => {
  const { services } = await renderReview({ outcomes: [[TENT]] });
  const [fileRef] = services.photoStore.listFileRefs();
  await act(() => services.photoStore.removePhoto(fileRef));

  await pressControl('Save 1 item');

  expect(await readStoredBin(services)).toMatchObject({ items: [{ name: 'Tent' }], photos: [] });
});
