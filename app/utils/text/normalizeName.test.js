import { normalizeName } from './normalizeName';

describe('normalizeName', () => {
  it('lowercases, trims and collapses spaces', () => {
    expect(normalizeName('  Extension   CORD ', 'en')).toBe('extension cord');
  });

  it('removes accents', () => {
    expect(normalizeName('Piñata étagère', 'en')).toBe('pinata etagere');
  });

  it('singularizes every word', () => {
    expect(normalizeName('Nuts, bolts and washers', 'en')).toBe('nut, bolt and washer');
  });

  it('keeps sizes and numbers', () => {
    expect(normalizeName('Gloves XS 1990s', 'en')).toBe('glove xs 1990s');
  });

  it.each([
    ['knife', 'knives'],
    ['battery', 'batteries'],
    ['box', 'boxes'],
    ['cable', 'cables'],
    ['mouse', 'mice'],
    ['hoodie', 'hoodies'],
    ['lens', 'lenses'],
    ['fuse', 'fuses'],
    ['glass', 'glasses'],
    ['tv', 'tvs'],
    ['domino', 'dominoes'],
    ['chili', 'chilies'],
    ['taxi', 'taxis'],
  ])('gives the English singular "%s" for itself and for "%s"', (singular, plural) => {
    expect([normalizeName(singular, 'en'), normalizeName(plural, 'en')]).toEqual([
      singular,
      singular,
    ]);
  });

  it.each([
    ['luz', 'luces'],
    ['bota de nieve', 'botas de nieve'],
    ['cable', 'cables'],
    ['sartén', 'sartenes'],
    ['lápiz azul', 'lápices azules'],
    ['arnés', 'arneses'],
    ['esquí', 'esquíes'],
    ['jersey', 'jerséis'],
    ['dulce', 'dulces'],
    ['té', 'tés'],
  ])('gives the Spanish "%s" and "%s" one value', (singular, plural) => {
    expect(normalizeName(plural, 'es')).toBe(normalizeName(singular, 'es'));
  });

  it.each([
    ['bolsa', 'bolso'],
    ['plato', 'plata'],
    ['cable', 'cabo'],
  ])('keeps the Spanish "%s" and "%s" apart', (first, second) => {
    expect(normalizeName(first, 'es')).not.toBe(normalizeName(second, 'es'));
  });
});
