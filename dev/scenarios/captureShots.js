/** Each row is `[English name, Spanish name, brand, quantity, confidence]`. */
export const CAPTURE_SHOTS = [
  {
    icons: ['hiking-boot', 'gloves', 'scarf', 'goggles'],
    packagingTexts: ['SOREL', 'SMITH'],
    rows: [
      ['Snow boots', 'Botas de nieve', 'Sorel', 2, 0.95],
      ['Gloves', 'Guantes', 'Nike', 3, 0.92],
      ['Ski goggles', 'Gafas de esquí', 'Smith', 1, 0.9],
      ['Scarf', 'Bufanda', '-', 2, 0.85],
    ],
  },
  {
    icons: ['ice-skate', 'hiking-boot', 'socks', 'goggles'],
    packagingTexts: [],
    rows: [
      ['Snow boot', 'Bota de nieve', '-', 1, 0.8],
      ['Ski goggles', 'Gafas de esquí', '-', 1, 0.8],
      ['Wool socks', 'Calcetines de lana', '-', 4, 0.75],
      ['Ice skates', 'Patines de hielo', '-', 1, 0.4],
    ],
  },
  {
    icons: ['coat', 'gloves', 'sled', 'socks'],
    packagingTexts: ['Columbia'],
    rows: [
      ['Winter coat', 'Abrigo', 'Columbia', 1, 0.7],
      ['Gloves', 'Guantes', '-', 2, 0.7],
      ['Toy sled', 'Trineo de juguete', '-', 'a few', 0.3],
    ],
  },
];
