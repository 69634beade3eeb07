import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { readStoredBin, renderBinDetail } from '../../test/support/captureFlow';
import { enterText, pressControl, submitText } from '../../test/support/renderApp';

const FIELD_LABEL = 'What the label says';

async function renderReadLabel(options) {
  const rendered = await renderBinDetail(options);
  await pressControl('Bin options');
  await pressControl(/^Use existing label/);
  return rendered;
}

async function photographLabel(text, options) {
  const { services } = await renderReadLabel(options);
  services.recognizer.setLabelText(text);
  await pressControl('Take photo');
  return services;
}

test('saves the confirmed text as the alias and returns to the bin', async () => {
  const services = await photographLabel('XMAS');

  await pressControl('Save');

  expect((await readStoredBin(services)).labelAlias).toBe('XMAS');
  expect(await screen.findByRole('button', { name: 'Bin options' })).toBeOnTheScreen();
});

test('saves a corrected text in capitals', async () => {
  const services = await photographLabel('XMA5');

  await submitText(FIELD_LABEL, 'xmas');

  expect((await readStoredBin(services)).labelAlias).toBe('XMAS');
});

test('keeps no file of the label’s photo', async () => {
  const services = await photographLabel('XMAS');

  expect(services.photoStore.listFileRefs()).toEqual([]);
});

test('says so when nothing was read', async () => {
  await photographLabel('');

  expect(screen.getByText('No writing could be read')).toBeOnTheScreen();
});

test('keeps the existing alias when an empty text is saved', async () => {
  const services = await photographLabel('', { bins: [{ labelAlias: 'TOYS' }] });

  await pressControl('Save');

  expect(screen.getByText(/^Include a letter or a number/)).toBeOnTheScreen();
  expect((await readStoredBin(services)).labelAlias).toBe('TOYS');
});

test('names the other bin that has the same alias', async () => {
  await photographLabel('NINOS', { bins: [{}, { labelAlias: 'NIÑOS' }] });

  expect(screen.getByText(/^B002 \(Top shelf · Garage\)/)).toBeOnTheScreen();
});

test('warns about a single character', async () => {
  await photographLabel('7');

  expect(screen.getByText(/^Cameras often miss a single character/)).toBeOnTheScreen();
});

test('takes a typed label when camera access is denied', async () => {
  const services = createFakeServices();
  services.camera.setPermission('denied');
  await renderReadLabel({ services });

  await pressControl('Type the label');
  await enterText(FIELD_LABEL, 'Tools');
  await pressControl('Save');

  expect((await readStoredBin(services)).labelAlias).toBe('TOOLS');
});
