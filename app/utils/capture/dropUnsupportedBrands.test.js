import { dropUnsupportedBrands } from './dropUnsupportedBrands';

const checkBrand = (brand, texts) =>
  dropUnsupportedBrands([{ name: 'Item', brand }], texts)[0].brand;

test.each([
  ['in another case', 'Sorel', ['SOREL®', 'waterproof']],
  ['across two lines', 'Black & Decker', ['BLACK+', 'DECKER']],
  ['with one misread letter', 'Duracell', ['DURACEIL AA']],
])('keeps a brand that the packaging shows %s', (condition, brand, texts) => {
  expect(checkBrand(brand, texts)).toBe(brand);
});

test.each([
  ['is not on the packaging', 'Nike', ['SOREL']],
  ['occurs only inside another word', 'GE', ['LARGE STORAGE']],
  ['is short and one letter off', 'Nike', ['BIKE']],
])('drops a brand that %s', (condition, brand, texts) => {
  expect(checkBrand(brand, texts)).toBeNull();
});
