import { describeCaption } from './describeCaption';
import { buildPeekBin } from '../../../test/support/buildPeekScene';

const NO_TARGETS = new Map();
const getTexts = ({ lines }) => lines.map((line) => line.text);

test('lists three items and counts them all', () => {
  const bin = buildPeekBin({ items: ['Tent', 'Stove', 'Rope', 'Lamp', 'Map'] });

  const content = describeCaption([bin], NO_TARGETS);

  expect([getTexts(content), content.entryCount]).toEqual([['Tent', 'Stove', 'Rope'], 5]);
});

test('skips an item that is taken out', () => {
  const bin = buildPeekBin({ items: [{ name: 'Tent', checkedOutAt: 1 }, 'Stove'] });

  const content = describeCaption([bin], NO_TARGETS);

  expect([getTexts(content), content.entryCount]).toEqual([['Stove'], 1]);
});

test('lists the guided item first', () => {
  const bin = buildPeekBin({ items: ['Tent', 'Stove', 'Rope', 'Lamp'] });

  const content = describeCaption([bin], new Map([[bin.id, { bin, items: [bin.items[3]] }]]));

  expect(content.lines[0]).toMatchObject({ text: 'Lamp', isMatch: true });
});

test('tells bins with one alias apart by their codes', () => {
  const bins = [
    buildPeekBin({ code: 'B002', labelAlias: 'XMAS', items: ['Wreath'] }),
    buildPeekBin({ code: 'B004', labelAlias: 'XMAS' }),
  ];

  expect(getTexts(describeCaption(bins, NO_TARGETS))).toEqual(['B002 · Wreath', 'B004']);
});

test('names bins with one code by that code', () => {
  const bins = [buildPeekBin({ code: 'B002', labelAlias: 'XMAS' }), buildPeekBin({ code: 'B002' })];

  expect(describeCaption(bins, NO_TARGETS)).toMatchObject({ label: 'B002', isAlias: false });
});
