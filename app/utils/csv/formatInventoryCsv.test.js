import { formatInventoryCsv, getCsvDelimiter } from './formatInventoryCsv';

function formatShelf(bins) {
  const locations = [{ name: 'Ático', shelves: [{ name: 'Rack', bins }] }];
  return Buffer.from(formatInventoryCsv(locations)).toString('utf8');
}

const buildBin = (item) => ({
  code: 'B001',
  labelAlias: 'XMAS',
  items: [{ quantity: 2, ...item }],
});

test('writes UTF-8 with a byte order mark and CRLF, as Excel expects', () => {
  expect(formatShelf([buildBin({ name: 'Lights', brand: 'Philips' })])).toBe(
    '\ufeffLocation,Shelf,Bin,Label,Item,Brand,Quantity\r\nÁtico,Rack,B001,XMAS,Lights,Philips,2\r\n',
  );
});

test.each(['=1+1', '+5 plugs', '-40 wax', '@home'])('keeps %s from being a formula', (name) => {
  expect(formatShelf([buildBin({ name })])).toContain(`,'${name},`);
});

test.each([
  ['en-US', ','],
  ['es-MX', ','],
  ['es-ES', ';'],
])('uses the delimiter of Excel in %s', (languageTag, delimiter) => {
  expect(getCsvDelimiter(languageTag)).toBe(delimiter);
});
