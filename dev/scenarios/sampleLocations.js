/** Each entry is `[name, quantity, brand]`. */
function buildItems(...entries) {
  return entries.map(([name, quantity = 1, brand = null]) => ({ name, quantity, brand }));
}

const buildPhoto = (color, icons, count = 1) => ({ color, icons: icons.split(' '), count });

export const SAMPLE_LOCATIONS = {
  Garage: {
    'Top shelf': [
      {
        code: 'B002',
        labelAlias: 'XMAS',
        photo: buildPhoto('#6e2a26', 'christmas-tree glowing-star bell ribbon candle wrapped-gift'),
        items: buildItems(
          ['String lights', 4],
          ['Tree topper'],
          ['Ornaments', 24],
          ['Stockings', 4],
          ['Wreath'],
          ['Gift ribbon', 6],
          ['Candles', 8],
          ['Tree skirt'],
        ),
      },
      {
        code: 'B014',
        photo: buildPhoto(
          '#45474f',
          'electric-plug hammer wrench screwdriver light-bulb nut-and-bolt',
        ),
        items: buildItems(
          ['Extension cord', 2],
          ['Light bulbs', 6, 'Philips'],
          ['Hammer', 1, 'Stanley'],
          ['Wrench set'],
          ['Screwdrivers', 5],
          ['Batteries', 12, 'Duracell'],
          ['Bolts', 40],
        ),
      },
      {
        code: 'B003',
        photo: buildPhoto('#37566f', 'hiking-boot gloves scarf goggles socks ice-skate', 3),
        items: buildItems(
          ['Snow boots', 2, 'Sorel'],
          ['Gloves', 3],
          ['Ski goggles', 1, 'Smith'],
          ['Scarf', 2],
          ['Wool socks', 4],
          ['Ice skates', 1, 'Bauer'],
        ),
      },
      {
        code: 'B005',
        labelAlias: 'CAMPING',
        photo: buildPhoto('#3a5a43', 'tent flashlight compass backpack cooking battery'),
        items: buildItems(
          ['Tent', 1, 'Coleman'],
          ['Flashlight', 2, 'Maglite'],
          ['Camp stove'],
          ['Compass'],
          ['Backpack', 2],
          ['Frying pan'],
          ['Sleeping bags', 2],
        ),
      },
    ],
    'Middle shelf': [
      {
        code: 'B008',
        photo: buildPhoto('#4f4070', 'teddy-bear puzzle-piece game-die soccer-ball books tennis'),
        items: buildItems(
          ['Puzzles', 5],
          ['Board games', 3],
          ['Teddy bear'],
          ['Soccer ball'],
          ['Picture books', 9],
        ),
      },
      {
        code: 'B009',
        photo: buildPhoto(
          '#6b5630',
          'artist-palette yarn scissors thread paintbrush straight-ruler',
        ),
        items: buildItems(
          ['Yarn', 7],
          ['Paint set'],
          ['Scissors', 2, 'Fiskars'],
          ['Thread', 12],
          ['Paintbrushes', 6],
          ['Ruler'],
        ),
      },
      {
        code: 'B010',
        photo: buildPhoto(
          '#2f6168',
          'sunglasses thong-sandal umbrella-on-ground lotion-bottle bucket diving-mask',
        ),
        items: buildItems(['Beach umbrella'], ['Snorkel mask', 2], ['Sandals', 2], ['Sand bucket']),
      },
    ],
    Floor: [
      {
        code: 'B011',
        labelAlias: 'GARDEN',
        photo: buildPhoto('#4c5a2e', 'potted-plant seedling gloves bucket sunflower scissors'),
        items: buildItems(
          ['Flower pots', 6],
          ['Seed packets', 14],
          ['Pruning shears'],
          ['Hose nozzle'],
        ),
      },
      { code: 'B012', items: buildItems(['Bike pump'], ['Inner tubes', 3], ['Helmet', 2, 'Giro']) },
    ],
  },
  Attic: {
    'By the window': [
      {
        code: 'B004',
        labelAlias: 'XMAS',
        photo: buildPhoto('#2f5540', 'snowman deer star candy bell socks'),
        items: buildItems(['Inflatable snowman'], ['Wooden reindeer', 2], ['Garland', 3]),
      },
      {
        code: 'B006',
        labelAlias: 'HALLOWEEN',
        photo: buildPhoto('#5c3a1e', 'jack-o-lantern ghost spider-web bat top-hat candy'),
        items: buildItems(['Pumpkin lanterns', 3], ['Ghost costume'], ['Fake cobwebs'], ['Piñata']),
      },
      { code: 'B007' },
    ],
  },
};
