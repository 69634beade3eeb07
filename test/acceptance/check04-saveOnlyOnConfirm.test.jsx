import { screen } from '@testing-library/react-native';

import { readStoredBin, renderReview } from '../support/captureFlow';
import { pressControl, submitText } from '../support/renderApp';

async function renderEditedReview() {
  const rendered = await renderReview({
    bins: [{ items: ['Tent', 'Lantern'] }],
    outcomes: [['Gloves', { name: 'Tent', quantity: 3 }]],
  });
  await pressControl('Remove Lantern');
  await submitText('Add an item', 'Rope');
  return rendered;
}

async function cancelReview() {
  await pressControl('Cancel');
  await pressControl('Discard');
}

describe('acceptance check 4: save only on confirm', () => {
  test('writes nothing to the bin while Review is open', async () => {
    const { services, snapshot } = await renderEditedReview();

    expect(await readStoredBin(services)).toEqual(snapshot.bins[0]);
  });

  test('leaves the bin unchanged on Cancel', async () => {
    const { services, snapshot } = await renderEditedReview();

    await cancelReview();

    expect(await screen.findByText('Lantern')).toBeOnTheScreen();
    expect(await readStoredBin(services)).toEqual(snapshot.bins[0]);
  });

  test('removes the draft and its photo files on Cancel', async () => {
    const { services } = await renderEditedReview();

    await cancelReview();

    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
    expect(services.photoStore.listFileRefs()).toEqual([]);
  });
});
