import { resolveLocale } from './resolveLocale';

const french = { languageCode: 'fr', languageTag: 'fr-FR' };
const mexicanSpanish = { languageCode: 'es', languageTag: 'es-MX' };

test('follows the first device language that the app supports', () => {
  expect(resolveLocale('system', [french, mexicanSpanish])).toEqual({
    language: 'es',
    languageTag: 'es-MX',
  });
});

test('falls back to English when the device lists no supported language', () => {
  expect(resolveLocale('system', [french]).language).toBe('en');
});

test('formats in the chosen language when the device uses another', () => {
  expect(resolveLocale('en', [mexicanSpanish])).toEqual({ language: 'en', languageTag: 'en' });
});
