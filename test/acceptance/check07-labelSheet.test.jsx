import { screen, waitFor } from '@testing-library/react-native';

import { listPageTexts } from '../support/labelFlows';
import { openTab, pressControl, renderApp } from '../support/renderApp';

test('prints 12 selected bins on 2 pages, with 10 labels on the first and 2 on the second', async () => {
  const locations = { Garage: { 'Top shelf': Array(12).fill({}) } };
  const { printer } = (await renderApp({ locations })).services;
  await openTab('Shelves');
  await pressControl('Print labels');
  expect(screen.getByText('12 selected')).toBeOnTheScreen();

  await pressControl('Print');

  await waitFor(() => expect(printer.printedPdfs).toHaveLength(1));
  expect(listPageTexts(printer.printedPdfs[0].html)).toEqual([
    ['B001', 'B002', 'B003', 'B004', 'B005', 'B006', 'B007', 'B008', 'B009', 'B010'],
    ['B011', 'B012'],
  ]);
});
