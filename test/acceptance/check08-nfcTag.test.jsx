import { screen } from '@testing-library/react-native';

import { createFakeLinking } from '../fakes/basicFakes';
import { createFakeServices } from '../fakes/createFakeServices';
import { openWriteSheet, presentTag, receiveLink } from '../support/labelFlows';
import { getBinByCode } from '../support/openTestStore';
import { renderApp } from '../support/renderApp';

const LOCATIONS = {
  Garage: {
    'Top shelf': [
      { code: 'B002', items: ['Tent'] },
      { code: 'B003', items: ['Snow boots'] },
    ],
  },
};

/** Writes a tag for B003 through Bin Detail, then quits the app. */
async function writeTagAndQuit(linkHost) {
  const services = createFakeServices({ linking: createFakeLinking({ linkHost }) });
  const { snapshot } = await renderApp({ services, locations: LOCATIONS });
  const tag = { url: null };
  await openWriteSheet(services, getBinByCode(snapshot, 'B003'));
  await presentTag(services, tag);
  screen.unmount();
  return { services, tag };
}

function expectBinDetailOfB003() {
  expect(screen.getByRole('button', { name: 'Bin options' })).toBeOnTheScreen();
  expect(screen.getByText('Snow boots')).toBeOnTheScreen();
}

// After the unlock, the system hands the tag's link to the app, whether or not it is running.
describe.each([null, 'bins.example.com'])('with linkHost %s', (linkHost) => {
  test('opens Bin Detail when the tag launches the app', async () => {
    const { services, tag } = await writeTagAndQuit(linkHost);
    const linking = createFakeLinking({ initialUrl: tag.url });
    await renderApp({ services: { ...services, linking } });
    expectBinDetailOfB003();
  });

  test('opens Bin Detail when the app is already running', async () => {
    const { services, tag } = await writeTagAndQuit(linkHost);
    await renderApp({ services });
    await receiveLink(services, tag.url);
    expectBinDetailOfB003();
  });
});
