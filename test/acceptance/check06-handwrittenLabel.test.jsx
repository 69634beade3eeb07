import { screen, within } from '@testing-library/react-native';

import { buildTapeDetection } from '../support/buildDetections';
import { pointCameraAt } from '../support/pointCameraAt';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('captions a tub that reads XMAS with the items of that bin', async () => {
  const bins = [{ labelAlias: 'XMAS', items: ['String lights', 'Wreath'] }, { items: ['Hammer'] }];
  const { services } = await renderApp({ locations: { Attic: { Floor: bins } } });

  pointCameraAt(services, [buildTapeDetection('Xmas')]);

  const texts = within(screen.getByTestId('caption-XMAS')).getAllByText(/./);
  expect(texts.map((text) => text.props.children)).toEqual(['XMAS', 'String lights', 'Wreath']);
});
