import { translations } from './translations';
import { flattenStrings } from '../../test/support/englishStrings';

function listPlaceholders(tree) {
  const entries = flattenStrings(tree).map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort()]);
  return Object.fromEntries(entries);
}

test('has the same keys in English and Spanish', () => {
  const listKeys = (tree) => flattenStrings(tree).map(([key]) => key);
  expect(listKeys(translations.es).sort()).toEqual(listKeys(translations.en).sort());
});

test('has the same placeholders in English and Spanish', () => {
  expect(listPlaceholders(translations.es)).toEqual(listPlaceholders(translations.en));
});
