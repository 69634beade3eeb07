import { pickSpeechLocale } from './pickSpeechLocale';

const MEXICAN_SPANISH = { language: 'es', languageTag: 'es-MX' };

test('prefers the user’s regional variant', () => {
  expect(pickSpeechLocale(['es-ES', 'es_MX'], MEXICAN_SPANISH)).toBe('es_MX');
});

test('falls back to the language’s default variant', () => {
  expect(pickSpeechLocale(['es-CL', 'es-ES'], MEXICAN_SPANISH)).toBe('es-ES');
});

test('falls back to any variant of the language', () => {
  expect(pickSpeechLocale(['en-US', 'es-US'], MEXICAN_SPANISH)).toBe('es-US');
});

test('never picks another language', () => {
  expect(pickSpeechLocale(['en-US', 'est-EE'], MEXICAN_SPANISH)).toBeNull();
});
