import fc from 'fast-check';

import { createSearchIndex, updateSearchIndex } from './createSearchIndex';
import { searchInventory } from './searchInventory';

function buildBin(code, contents = [], fields = {}) {
  const items = contents.map((content) => {
    const item = typeof content === 'string' ? { name: content } : content;
    return { id: item.name, binId: code, brand: null, ...item };
  });
  return { id: code, code, labelAlias: null, updatedAt: 0, items, ...fields };
}

function indexBins(bins) {
  return createSearchIndex({ bins, items: bins.flatMap((bin) => bin.items) });
}

const searchBins = (bins, query) => searchInventory(indexBins(bins), query);
const searchItems = (contents, query) => searchBins([buildBin('B001', contents)], query);
const listIds = (results) => results.map(({ binId, itemId }) => itemId ?? binId);

describe('matching', () => {
  it.each([
    ['Étagère', 'ETAGERE'],
    ['Piñata', 'pinata'],
    ['Extension cord, orange', 'orange cord'],
    ['Flashlight', 'light'],
    ['Flashlight', 'lights'],
    ['Kid’s T-shirts', "kid's t shirt"],
    ['Batteries', 'battery'],
    ['Battery', 'batteries'],
    ['Batteries', 'batteri'],
    ['Battery', 'batteri'],
    ['Knives', 'knif'],
    ['Pocketknife', 'knives'],
    ['Mouse', 'mice'],
    ['Luces', 'luz'],
    ['Luz', 'luces'],
    ['Sartén', 'sartenes'],
    ['Álbum', 'álbumes'],
    ['Domino', 'dominoes'],
    ['Screws, 1/2" brass', '1/2'],
    ['Bolts 1-1/2', '1/2"'],
    ['Bota de nieve', 'botas de nieve'],
    ['Screws (1/2")', '(1/2'],
    ['Constructor set', 'constructor'],
  ])('finds "%s" by "%s"', (name, query) => {
    expect(searchItems([name, 'Rope'], query)).toEqual([
      { binId: 'B001', itemId: name, isSuggestion: false },
    ]);
  });

  it.each([
    ['Tap', 'tapes'],
    ['Can', 'cane'],
    ['Manual', 'men'],
    ['Batteries', 'bas'],
    ['Red rope', 'red cord'],
  ])('does not match "%s" with "%s"', (name, query) => {
    expect(searchItems([name], query).filter((result) => !result.isSuggestion)).toEqual([]);
  });

  it('matches words across the name and the brand', () => {
    const contents = [{ name: 'Hammer', brand: 'Stanley' }, 'Hammer drill'];
    expect(listIds(searchItems(contents, 'stanley hammer'))).toEqual(['Hammer']);
  });

  it('narrows items by a word of their bin’s label', () => {
    const bins = [
      buildBin('B001', ['String lights'], { labelAlias: 'XMAS' }),
      buildBin('B002', ['Bike lights']),
    ];
    expect(listIds(searchBins(bins, 'xmas lights'))).toEqual(['String lights']);
  });

  it.each(['b007', 'spare'])('finds an empty bin by "%s"', (query) => {
    expect(searchBins([buildBin('B007', [], { labelAlias: 'SPARE' })], query)).toEqual([
      { binId: 'B007', itemId: null, isSuggestion: false },
    ]);
  });

  it('returns the bin alone for its label, not each item in it', () => {
    const bins = [buildBin('B001', ['Wreath'], { labelAlias: 'XMAS TREE' })];
    expect(listIds(searchBins(bins, 'xmas tree'))).toEqual(['B001']);
  });

  it.each([
    ['B015', 'B014'],
    ['B100', 'B1000'],
  ])('never matches the code %s with %s', (query, code) => {
    expect(searchBins([buildBin(code, ['Rope'])], query)).toEqual([]);
  });

  it.each(['', '   ', '?!'])('returns nothing for the query "%s"', (query) => {
    expect(searchItems(['Rope'], query)).toEqual([]);
  });

  it('finds any item by its own name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (suffix) => {
        const name = `Rope ${suffix}`;
        expect(searchItems([name], name)).toEqual([
          { binId: 'B001', itemId: name, isSuggestion: false },
        ]);
      }),
    );
  });
});

describe('ranking', () => {
  it('puts an exact match, in either number, before a more recent partial one', () => {
    const bins = [
      buildBin('B001', ['Tent pegs'], { updatedAt: 2 }),
      buildBin('B002', ['Tents'], { updatedAt: 1 }),
    ];
    expect(listIds(searchBins(bins, 'tent'))).toEqual(['Tents', 'Tent pegs']);
  });

  it('orders items by their own update time', () => {
    const contents = [
      { name: 'Red rope', updatedAt: 1 },
      { name: 'Blue rope', updatedAt: 2 },
    ];
    expect(listIds(searchItems(contents, 'rope'))).toEqual(['Blue rope', 'Red rope']);
  });

  it('orders items without an update time by their bin’s', () => {
    const bins = [
      buildBin('B001', ['Red rope'], { updatedAt: '2026-01-01T00:00:00Z' }),
      buildBin('B002', ['Blue rope'], { updatedAt: '2026-02-01T00:00:00Z' }),
    ];
    expect(listIds(searchBins(bins, 'rope'))).toEqual(['Blue rope', 'Red rope']);
  });
});

describe('suggestions', () => {
  it.each([
    ['Batteries', 'batery'],
    ['Scissors', 'sisors'],
    ['Tent', 'tnet'],
    ['Extension cord', 'extention cord'],
    ['Light bulbs', 'lightbulb'],
  ])('suggests "%s" for "%s"', (name, query) => {
    expect(searchItems([name, 'Rope'], query)).toEqual([
      { binId: 'B001', itemId: name, isSuggestion: true },
    ]);
  });

  it('suggests nothing three edits away', () => {
    expect(searchItems(['Zucchini'], 'zukeeni')).toEqual([]);
  });

  it('suggests nothing while anything matches', () => {
    expect(listIds(searchItems(['Boots', 'Books'], 'boots'))).toEqual(['Boots']);
  });

  it('puts the nearest spelling first', () => {
    expect(listIds(searchItems(['Hanger', 'Hammer'], 'hammar'))[0]).toBe('Hammer');
  });
});

describe('updateSearchIndex', () => {
  it('reads no item of an unchanged bin', () => {
    const unchangedBin = buildBin('B001', ['Rope', 'Tent']);
    const searchIndex = updateSearchIndex(null, [unchangedBin]);
    const readItems = jest.fn(() => []);
    Object.defineProperty(unchangedBin, 'items', { get: readItems });

    updateSearchIndex(searchIndex, [unchangedBin, buildBin('B002', ['Drill'])]);
    expect(readItems).not.toHaveBeenCalled();
  });

  it('answers as a new index would after any sequence of edits and deletions', () => {
    const names = fc.subarray(['Red rope', 'Blue rope', 'Tent', 'Tent pegs', 'Knives']);
    const edits = fc.array(fc.tuple(fc.integer({ min: 1, max: 6 }), fc.option(names)), {
      minLength: 1,
    });
    const queries = fc.constantFrom('rope', 'tent', 'knife', 'b00', 'b002 rope', 'tnet');

    fc.assert(
      fc.property(edits, queries, (steps, query) => {
        let bins = [];
        let searchIndex = null;
        steps.forEach(([codeNumber, contents], updatedAt) => {
          const code = `B00${codeNumber}`;
          bins = bins.filter((bin) => bin.code !== code);
          if (contents) bins.push(buildBin(code, contents, { updatedAt }));
          searchIndex = updateSearchIndex(searchIndex, bins);
        });
        expect(searchInventory(searchIndex, query)).toEqual(searchBins(bins, query));
      }),
    );
  });
});

it('takes a fraction as one word', () => {
  const results = searchItems(['Screws 1/2', '12 V battery', 'Bolts 1/4 x 2'], '1/2');
  expect(listIds(results)).toEqual(['Screws 1/2']);
});
