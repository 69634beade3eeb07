import { screen } from '@testing-library/react-native';

import { readStoredBin, renderReview, takePhotos } from '../support/captureFlow';
import { pressControl, submitText } from '../support/renderApp';

const OUTCOMES = ['RECOGNITION_UNSUPPORTED'];
const NOTICE = 'On this device, you type the list';

describe('acceptance check 11: no recognition support', () => {
  test('opens Review empty for typing, with a notice', async () => {
    await renderReview({ outcomes: OUTCOMES });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Edit / })).toBeNull();
  });

  test('stores the photo although no item was typed', async () => {
    const { services } = await renderReview({ outcomes: OUTCOMES });

    await pressControl('Save 1 photo');

    const { photos } = await readStoredBin(services);
    expect(photos).toHaveLength(1);
    expect(services.photoStore.listFileRefs()).toEqual([photos[0].fileRef]);
  });

  test('saves the typed items', async () => {
    const { services } = await renderReview({ outcomes: OUTCOMES });

    await submitText('Add an item', 'Tent');
    await pressControl('Save 1 item');

    expect((await readStoredBin(services)).items).toMatchObject([
      { name: 'Tent', source: 'typed' },
    ]);
  });

  test('shows the notice only the first time', async () => {
    const { services } = await renderReview({ bins: [{}, {}], outcomes: OUTCOMES });
    await pressControl('Save 1 photo');

    await pressControl(/^Next: B002/);
    await takePhotos(services, OUTCOMES);
    await pressControl('Done');

    expect(screen.getByLabelText('Add an item')).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
