import { screen, within } from '@testing-library/react-native';

import { readStoredBin, renderReview } from '../support/captureFlow';
import { getItemNames } from '../support/openTestStore';
import { pressControl } from '../support/renderApp';

const OUTCOMES = [['Snow boots', 'Gloves'], ['Snow boots']];
const getRow = (name) => within(screen.getByRole('button', { name: `Edit ${name}` }));

describe('acceptance check 3: photo merging', () => {
  test('lists Snow boots once, marked as seen in 2 photos', async () => {
    await renderReview({ outcomes: OUTCOMES });

    expect(screen.getAllByText('Snow boots')).toHaveLength(1);
    expect(getRow('Snow boots').getByText('Seen in 2 photos')).toBeOnTheScreen();
  });

  test('lists Gloves once, without the mark', async () => {
    await renderReview({ outcomes: OUTCOMES });

    expect(screen.getAllByText('Gloves')).toHaveLength(1);
    expect(getRow('Gloves').queryByText(/Seen in/)).toBeNull();
  });

  test('saves the merged items together with both photos', async () => {
    const { services } = await renderReview({ outcomes: OUTCOMES });

    await pressControl('Save 2 items');

    const bin = await readStoredBin(services);
    expect(getItemNames(bin).sort()).toEqual(['Gloves', 'Snow boots']);
    expect(bin.photos).toHaveLength(2);
  });
});
