import { screen } from '@testing-library/react-native';

import { createFakeNfc } from '../../../test/fakes/createFakeNfc';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { presentTag } from '../../../test/support/labelFlows';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { buildTagLink } from '../../utils/links/binLinks';

const LOCATIONS = { Garage: { 'Top shelf': [{ items: ['Snow boots'] }] } };

test('is absent on a device without NFC', async () => {
  const services = createFakeServices({ nfc: createFakeNfc({ isSupported: false }) });
  await renderApp({ services, locations: LOCATIONS });
  expect(screen.queryByRole('button', { name: 'Scan NFC tag' })).toBeNull();
});

test('opens the bin of a scanned tag', async () => {
  const { services, snapshot } = await renderApp({ locations: LOCATIONS });
  await pressControl('Scan NFC tag');
  await presentTag(services, { url: buildTagLink(snapshot.bins[0].id, 'bins.example.com') });
  expect(screen.getByText('Snow boots')).toBeOnTheScreen();
});

test.each([null, 'https://example.com/menu'])('explains a tag that holds %j', async (url) => {
  const { services } = await renderApp({ locations: LOCATIONS });
  await pressControl('Scan NFC tag');
  await presentTag(services, { url });
  expect(screen.getByText('This tag has no bin yet')).toBeOnTheScreen();
});
