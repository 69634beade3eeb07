import chunk from 'lodash/chunk';

const ADJECTIVES =
  `red blue green small large spare old wooden metal plastic wool glass folding outdoor
  winter summer vintage wireless heavy travel`.split(/\s+/);
const NOUNS =
  `boots gloves scarves hammers wrenches screws nails cables chargers batteries lanterns tents
  blankets pillows towels candles ornaments puzzles books frames vases plates knives spoons jars brushes
  rollers clamps hinges hoses helmets skates rackets balls kites magnets ribbons stamps folders lamps
  speakers tripods goggles shovels ropes buckets sponges curtains hangers baskets`.split(/\s+/);
const BRANDS = ['Stanley', 'Coleman', 'Philips', 'Ikea', 'Bosch', null, null, null];
const SHELVES_PER_LOCATION = 5;

/** A Lehmer generator, so that one seed always gives the same inventory. */
function createPicker(seed) {
  let state = seed;
  return (choices) => {
    state = (state * 48271) % 2147483647;
    return choices[state % choices.length];
  };
}

/** Returns an inventory of `itemCount` items in seedInventory's form. */
export function generateLocations({ itemCount, itemsPerBin = 10, binsPerShelf = 10, seed = 1 }) {
  const pickOne = createPicker(seed);
  const items = Array.from({ length: itemCount }, () => ({
    name: `${pickOne(ADJECTIVES)} ${pickOne(NOUNS)}`.replace(/^./, (letter) =>
      letter.toUpperCase(),
    ),
    brand: pickOne(BRANDS),
    quantity: pickOne([1, 1, 1, 2, 3, 12]),
  }));
  const bins = chunk(items, itemsPerBin).map((binItems, index) => ({
    labelAlias: index % 4 === 0 ? `BOX ${index + 1}` : null,
    items: binItems,
  }));

  const locations = chunk(chunk(bins, binsPerShelf), SHELVES_PER_LOCATION).map((shelves, index) => [
    `Room ${index + 1}`,
    Object.fromEntries(
      shelves.map((shelfBins, shelfIndex) => [`Shelf ${shelfIndex + 1}`, shelfBins]),
    ),
  ]);
  return Object.fromEntries(locations);
}
