import { parseInventoryCsv } from './parseInventoryCsv';
import { encodeLines } from '../../../test/support/dataExchange';

const parseLines = (...lines) => parseInventoryCsv(encodeLines(...lines));
const buildRow = (values) => ({
  locationName: null,
  shelfName: null,
  binCode: null,
  labelAlias: null,
  name: null,
  brand: null,
  quantity: 1,
  ...values,
});
const hasCode = (code, properties) => expect.objectContaining({ code, ...properties });

describe('a sheet', () => {
  test('reads every column of the export', () => {
    const result = parseLines(
      'Location,Shelf,Bin,Label,Item,Brand,Quantity',
      'Garage,Top shelf,B014,Tools,Hammer,Stanley,2',
    );
    expect(result).toEqual({
      rows: [
        {
          locationName: 'Garage',
          shelfName: 'Top shelf',
          binCode: 'B014',
          labelAlias: 'TOOLS',
          name: 'Hammer',
          brand: 'Stanley',
          quantity: 2,
        },
      ],
      warnings: [],
    });
  });

  test('reads Spanish headers in any order and case', () => {
    const { rows } = parseLines('CANTIDAD;artículo;Ubicación;Caja', '3;Sartén;Ático;Cocina');
    expect(rows).toEqual([
      buildRow({ locationName: 'Ático', labelAlias: 'COCINA', name: 'Sartén', quantity: 3 }),
    ]);
  });

  test.each([
    ['semicolons', 'Bin;Item;Quantity\nB001;Screws, 1/2" brass;1'],
    ['tabs', 'Bin\tItem\tQuantity\nB001\tScrews, 1/2" brass\t1'],
    ['a byte order mark', '\ufeff"Bin",Item\nB001,"Screws, 1/2"" brass"'],
    ['CRLF', 'Bin,Item\r\nB001,"Screws, 1/2"" brass"\r\n'],
    ['mixed line endings', 'Bin,Item\r\n\nB001,"Screws, 1/2"" brass"\r'],
    ['blank rows', '\nBin,Item\n\n,\n  \nB001,"Screws, 1/2"" brass"\n,\n'],
    ['a title with another delimiter', 'Garage, attic, shed\n\nBin;Item\nB001;Screws, 1/2" brass'],
    ['a short row', 'Bin,Item,Brand,Quantity\nB001,"Screws, 1/2"" brass"'],
    ['spaces after the commas', '"Bin", "Item"\nb001, "Screws, 1/2"" brass"'],
    ['a repeated header', 'Bin,Item\nBin,Item\nB001,"Screws, 1/2"" brass"'],
    ['a line break in a cell', 'Bin,Item\nB001,"Screws,\n1/2"" brass"'],
    ['invisible characters', 'Bin,Item\n\u200bB001,"Screws, 1/2"" brass\0"'],
  ])('reads a file with %s like a clean one', (_description, text) => {
    expect(parseLines(text)).toEqual({
      rows: [buildRow({ binCode: 'B001', name: 'Screws, 1/2" brass' })],
      warnings: [],
    });
  });

  test.each([
    [',', '2.0', 2],
    [';', '2,00', 2],
    [',', '3x', 3],
    [',', '"1,200"', 1200],
    [';', '1.000', 1000],
  ])('with delimiter %s reads the quantity %s as %d', (delimiter, text, quantity) => {
    const { rows } = parseLines(
      `Bin${delimiter}Item${delimiter}Qty.`,
      ['A', 'Nails', text].join(delimiter),
    );
    expect(rows[0].quantity).toBe(quantity);
  });

  test.each(['0', '-2', '2.5', '1.000', '10000', 'a few'])('skips the quantity %s', (value) => {
    expect(parseLines('Bin,Item,Quantity', `A,Nails,${value}`)).toEqual({
      rows: [],
      warnings: [{ rowNumber: 2, code: 'INVALID_QUANTITY', value }],
    });
  });

  test.each([
    [',Hammer,1', 'MISSING_BIN'],
    ['Total,,42', 'MISSING_ITEM'],
    ['???,Hammer,1', 'UNREADABLE_BIN'],
    ['Tools,Screws, brass,4', 'EXTRA_CELLS'],
  ])('skips the row "%s" with %s', (line, code) => {
    expect(parseLines('Bin,Item,Quantity', line)).toEqual({ rows: [], warnings: [hasCode(code)] });
  });

  test('numbers a row as a spreadsheet does, counting the title and blank rows', () => {
    expect(parseLines('My bins', '', 'Bin,Item', '', ',Hammer').warnings[0].rowNumber).toBe(5);
  });

  test('shortens a long name without splitting a surrogate pair', () => {
    const value = 'a'.repeat(59);
    expect(parseLines('Bin,Item', `A,${value}🔨`)).toEqual({
      rows: [buildRow({ labelAlias: 'A', name: value })],
      warnings: [{ rowNumber: 2, code: 'SHORTENED', value }],
    });
  });

  test('reports the columns that it does not read', () => {
    expect(parseLines('Bin,Item,How many', 'A,Nails,40').warnings).toEqual([
      { rowNumber: 1, code: 'UNREAD_COLUMNS', value: 'How many' },
    ]);
  });

  test('reports a label that the name of the bin replaces', () => {
    expect(parseLines('Box,Label,Item', '12,Xmas,Lights')).toEqual({
      rows: [buildRow({ labelAlias: '12', name: 'Lights' })],
      warnings: [{ rowNumber: 2, code: 'UNUSED_LABEL', value: 'Xmas' }],
    });
  });

  test('takes a code too high to continue from as a name', () => {
    expect(parseLines('Bin,Item', 'B999999999,Nails').rows[0].binCode).toBeNull();
  });
});

describe('another app’s export', () => {
  const drill = buildRow({
    locationName: 'Garage',
    shelfName: 'Rack',
    labelAlias: 'BOX 1/2',
    name: 'Drill',
    quantity: 2,
  });

  test('reads Homebox', () => {
    const result = parseLines(
      'HB.import_ref,HB.location,HB.tags,HB.name,HB.quantity,HB.manufacturer',
      ',Garage / Rack / Box 1/2,Tools; Power,Drill,2,Makita',
    );
    expect(result).toEqual({ rows: [{ ...drill, brand: 'Makita' }], warnings: [] });
  });

  test('joins the middle of a deep path into the shelf name', () => {
    const { rows } = parseLines('HB.location,HB.name', 'Home / Garage / Rack / Box,Drill');
    expect(rows[0]).toMatchObject({ locationName: 'Home', shelfName: 'Garage / Rack' });
  });

  test('reads OpenBin', () => {
    const result = parseLines(
      'Bin Name,Area,Item,Quantity,Tags',
      'Box 1/2,Garage / Rack,Drill,2,a; b',
    );
    expect(result).toEqual({ rows: [drill], warnings: [] });
  });

  const sortlyHeader =
    'Entry Name,Entry Type,Quantity,Primary Folder,Subfolder-level1,Subfolder-level2';

  test('reads Sortly without making a bin of a folder that holds folders', () => {
    const result = parseLines(
      sortlyHeader,
      'Garage,Folder,,,,',
      'Rack,Folder,,Garage,,',
      'Box 1/2,Folder,,Garage,Rack,',
      'Drill,Item,2.0,Garage,Rack,Box 1/2',
    );
    expect(result).toEqual({ rows: [drill], warnings: [] });
  });

  test('keeps an empty Sortly folder as an empty bin', () => {
    expect(parseLines(sortlyHeader, 'Spare,Folder,,Garage,,').rows).toEqual([
      buildRow({ locationName: 'Garage', labelAlias: 'SPARE', quantity: null }),
    ]);
  });
});

describe('a refusal', () => {
  const buildItemLines = (rowCount) => `Bin,Item\n${'A,Nails\n'.repeat(rowCount)}`;

  test.each([
    ['Windows-1252', 'CSV_ENCODING', Buffer.from('Caja,Objeto\nA,Sartén', 'latin1')],
    ['UTF-16', 'CSV_ENCODING', Buffer.from('\ufeffBin,Item\nA,Nails', 'utf16le')],
    ['an empty file', 'CSV_EMPTY', encodeLines('\n')],
    ['no item column', 'CSV_NO_HEADER', encodeLines('Bin,Price', 'A,3')],
    ['two item columns', 'CSV_DUPLICATE_COLUMN', encodeLines('Bin,Item,Item', 'A,Nails,Tape')],
    ['20,001 rows', 'CSV_TOO_MANY_ROWS', encodeLines(buildItemLines(20001))],
    ['more than 20 MB', 'CSV_TOO_LARGE', new Uint8Array(20_000_001)],
  ])('for %s has the code %s', (_description, code, bytes) => {
    expect(() => parseInventoryCsv(bytes)).toThrow(hasCode(code));
  });

  test('names the row of an unclosed quote', () => {
    expect(() => parseLines('Bin,Item', 'A,Tape', 'A,"Nails', 'A,Glue')).toThrow(
      hasCode('CSV_BAD_QUOTE', { params: { rowNumber: 3 } }),
    );
  });

  test('does not apply to exactly 20,000 rows', () => {
    expect(parseLines(buildItemLines(20000)).rows).toHaveLength(20000);
  });
});
