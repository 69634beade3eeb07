import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { listPageTexts, receiveLink } from '../../test/support/labelFlows';
import { getBinByCode, openTestStore } from '../../test/support/openTestStore';
import { openTab, pressControl, renderApp, setWindowSize } from '../../test/support/renderApp';
import { createError } from '../utils/errors/createError';
import { buildBinLink } from '../utils/links/binLinks';

const TABLET_SIZE = { width: 1180, height: 820 };
const LOCATIONS = {
  Garage: {
    'Top shelf': [{ code: 'B1000' }, { code: 'B002', labelAlias: 'XMAS' }],
    'Floor rack': [{ code: 'B999' }],
  },
};

async function openLabels(options) {
  const { services } = await renderApp({ locations: LOCATIONS, ...options });
  await openTab('Shelves');
  await pressControl('Print labels');
  fireEvent(screen.getByTestId('label-preview'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 380 } },
  });
  return services;
}

/** Presses Print, and resolves to the printed PDF job. */
async function printLabels({ printer }) {
  await pressControl('Print');
  await waitFor(() => expect(printer.printedPdfs).toHaveLength(1));
  return printer.printedPdfs[0];
}

const printTexts = async (services) => listPageTexts((await printLabels(services)).html).flat();

async function chooseBins(preset, ...checkboxNames) {
  await pressControl(/^Bins/);
  await pressControl(preset);
  for (const name of checkboxNames) await pressControl(name, 'checkbox');
  await pressControl('Done');
}

describe('choosing bins', () => {
  test('prints every bin in the order of its code by default', async () => {
    expect(await printTexts(await openLabels())).toEqual(['B002', 'XMAS', 'B999', 'B1000']);
  });

  test('prints one bin when opened from Bin Detail', async () => {
    const { services, snapshot } = await renderApp({ locations: LOCATIONS });
    await receiveLink(services, buildBinLink(getBinByCode(snapshot, 'B999').id));
    await pressControl('Print label');
    expect(await printTexts(services)).toEqual(['B999']);
  });

  test('selects the bins that have no handwritten label', async () => {
    const services = await openLabels();
    await chooseBins('No handwritten label');
    expect(await printTexts(services)).toEqual(['B999', 'B1000']);
  });

  test('selects a whole shelf', async () => {
    const services = await openLabels();
    await chooseBins('None', 'All bins on Top shelf, Garage');
    expect(await printTexts(services)).toEqual(['B002', 'XMAS', 'B1000']);
  });

  test('clears a single bin', async () => {
    const services = await openLabels();
    await chooseBins('All', /B002/);
    expect(await printTexts(services)).toEqual(['B999', 'B1000']);
  });

  test('keeps the selection when the sheet is dismissed', async () => {
    await openLabels();
    await pressControl(/^Bins/);
    await pressControl('None');
    await pressControl('Close');
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  test('leaves out bins that the user can only view', async () => {
    const services = createFakeServices();
    const zone = { id: 'shared', role: 'viewer', ownerName: 'Ana' };
    await openTestStore({ database: services.database, locations: { Attic: { A: [{}] } }, zone });
    await openLabels({ services });
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  test('disables Print while no bin is selected', async () => {
    await openLabels();
    await chooseBins('None');
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });
});

describe('paper', () => {
  test.each([
    ['en-US', 215.9],
    ['en-GB', 210],
  ])('defaults to the paper of the region in %s', async (languageTag, widthMm) => {
    const services = await openLabels({ services: createFakeServices({ languageTag }) });
    expect(await printLabels(services)).toMatchObject({ widthMm });
  });

  test('remembers the chosen paper after a restart', async () => {
    const services = await openLabels();
    await pressControl('A4', 'radio');
    screen.unmount();
    await openLabels({ services, locations: undefined });
    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
  });

  test('prints cut lines when they are switched on', async () => {
    const services = await openLabels();
    await pressControl('Cut lines', 'switch');
    expect((await printLabels(services)).html).toContain('<rect');
  });

  test('continues on a second page when the start position leaves too few cells', async () => {
    const services = await openLabels({ locations: { Garage: { Rack: Array(10).fill({}) } } });
    await pressControl('Increase start position');
    expect(listPageTexts((await printLabels(services)).html)[1]).toEqual(['B010']);
  });
});

describe('preview', () => {
  test('describes the labels on a page to screen readers', async () => {
    await openLabels();
    expect(screen.getByLabelText('Page 1: B002, B999, B1000')).toBeOnTheScreen();
  });

  test('steps to the next page', async () => {
    await openLabels({ locations: { Garage: { Rack: Array(12).fill({}) } } });
    await pressControl('Next page');
    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('moves the options to the second pane with their values when the window widens', async () => {
    await openLabels();
    await chooseBins('No handwritten label');
    act(() => setWindowSize(TABLET_SIZE));
    expect(within(screen.getByTestId('secondary-pane')).getByText('2 selected')).toBeOnTheScreen();
  });
});

describe('output', () => {
  test('exports a PDF named after its first and last code', async () => {
    const { shareSheet } = await openLabels();
    await pressControl('Export PDF');
    await waitFor(() => expect(shareSheet.sharedEntries).toHaveLength(1));
    expect(shareSheet.sharedEntries[0]).toEqual({
      uri: expect.stringMatching(/\/Lidless-labels-B002-B1000\.pdf$/),
      mimeType: 'application/pdf',
    });
  });

  test('says so when the PDF cannot be made', async () => {
    const { printer } = await openLabels();
    printer.createPdf = () => Promise.reject(createError('PDF_FAILED', 'The disk is full'));
    await pressControl('Print');
    expect(await screen.findByText(/Couldn’t prepare the labels/)).toBeOnTheScreen();
  });
});
