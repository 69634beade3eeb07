import fc from 'fast-check';

import { parseModelOutput } from './parseModelOutput';
import { itemContentSchema } from '../../store/schemas';

const parseNames = (output) => parseModelOutput(output).map((item) => item.name);

test('reads a line in the requested form', () => {
  expect(parseModelOutput('snow boots | Sorel | 2 | 0.9')).toEqual([
    { name: 'Snow boots', brand: 'Sorel', quantity: 2, confidence: 0.9 },
  ]);
});

test.each([
  ['prose around the list', 'Sure! Here it is:\nTent | - | 1 | 0.9\nRope | - | 1 | 0.8\nEnjoy'],
  ['a last line that is cut off', 'Tent | - | 1 | 0.9\nRope | - | 1 | 0.8\nSleepi'],
  ['a line that is cut off after its name', 'Tent | - | 1 | 0.9\nRope |'],
  ['a Markdown table', '| Name | Brand | Qty |\n|:--|---|---|\n| **Tent** | | 1 |\n| Rope | | 2 |'],
  ['numbered lines', '1. Tent | - | 1 | 0.9\r\n2) Rope | - | 1 | 0.9'],
  ['fenced JSON', '```json\n{"items": [{"name": "Tent"}, {"name": "Rope"}]}\n```'],
  ['JSON that is cut off', '{"items": [{"name": "Tent"}, {"name": "Rope"}, {"name": "Sle'],
  ['a bulleted list', 'In the bin\n- Tent\n* Rope (x2)'],
  ['bare names', 'I can see these:\nTent\n3 x Rope'],
])('finds the items in %s', (form, output) => {
  expect(parseNames(output)).toEqual(['Tent', 'Rope']);
});

test('finds no item in a refusal', () => {
  expect(parseModelOutput('I’m sorry, but I can’t help with that image.')).toEqual([]);
});

test('keeps the dimensions in a name', () => {
  expect(parseNames('- 4 x 6 frames\n- 2x4 offcuts')).toEqual(['4 x 6 frames', '2x4 offcuts']);
});

test('reads a line without the brand’s column', () => {
  expect(parseModelOutput('Gloves | 3 | 0.4')).toEqual([
    { name: 'Gloves', brand: null, quantity: 3, confidence: 0.4 },
  ]);
});

test.each([
  ['0', 1],
  ['-2', 1],
  ['a few', 1],
  ['three', 3],
  ['dos pares', 2],
  ['about 12', 12],
  ['1,000', 1000],
  ['9999999', 9999],
])('reads the quantity "%s" as %d', (text, expectedQuantity) => {
  expect(parseModelOutput(`Nails | - | ${text} | 0.9`)[0].quantity).toBe(expectedQuantity);
});

test.each([
  ['85%', 0.85],
  ['0,3', 0.3],
  ['low', 0.3],
  ['1.2', 1],
  ['0.', 0.5],
  ['', 0.5],
])('reads the confidence "%s" as %d', (text, expectedConfidence) => {
  expect(parseModelOutput(`Nails | - | 1 | ${text}`)[0].confidence).toBe(expectedConfidence);
});

test.each(['-', 'N/A', 'unknown', 'Genérica'])('reads the brand "%s" as none', (brand) => {
  expect(parseModelOutput(`Nails | ${brand} | 1 | 0.9`)[0].brand).toBeNull();
});

test('shortens a 200-character name at a word boundary', () => {
  expect(parseNames(`${'Long cable '.repeat(19)}| - | 1 | 0.9`)).toEqual([
    `${'Long cable '.repeat(5)}Long`,
  ]);
});

test('caps the items of a model that repeats itself', () => {
  expect(parseModelOutput('Nails | - | 1 | 0.9\n'.repeat(500))).toHaveLength(60);
});

test('returns only items that the store accepts, for any output', () => {
  const text = fc.string({ unit: 'binary', maxLength: 90, size: 'max' });
  const row = fc.array(text, { maxLength: 5 }).map((cells) => cells.join('|'));
  const value = fc.oneof(text, fc.jsonValue({ maxDepth: 1 }));
  const json = fc
    .record({ name: value, brand: value, quantity: value, confidence: value })
    .map(JSON.stringify);

  fc.assert(
    fc.property(fc.array(fc.oneof(row, json)), (lines) => {
      for (const item of parseModelOutput(lines.join('\n'))) {
        expect(itemContentSchema.isValidSync(item)).toBe(true);
        expect(item.confidence >= 0 && item.confidence <= 1).toBe(true);
      }
    }),
  );
});
