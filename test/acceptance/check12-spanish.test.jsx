import { screen } from '@testing-library/react-native';
import isString from 'lodash/isString';

import spanishPrompts from '../../app/locales/native/es.json';
import { translations } from '../../app/locales/translations';
import { createFakeServices } from '../fakes/createFakeServices';
import { findEnglishTexts, flattenStrings } from '../support/englishStrings';
import { enterText, openTab, pressControl, renderApp } from '../support/renderApp';

const TEXT_PROP_NAMES = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];

const emptyBins = [{}, {}, {}];
const locations = {
  Garaje: {
    Arriba: [{ labelAlias: 'NAVIDAD', items: ['Luces', { name: 'Corona', checkedOutAt: 1 }] }, {}],
    Suelo: emptyBins,
  },
};

const SHELF = [/^Arriba/];
const BIN = [...SHELF, /^B001/];

/** Each screen or sheet, as the tab and the buttons that lead to it. */
const PATHS_BY_SCREEN = {
  Peek: ['Mirar'],
  'the bin picker': ['Mirar', 'Fotografiar una caja'],
  'the tag scanner': ['Mirar', 'Escanear adhesivo NFC'],
  Find: ['Buscar'],
  'voice search': ['Buscar', 'Buscar por voz'],
  Shelves: ['Estantes'],
  'the new shelf sheet with its errors': ['Estantes', 'Añadir estante', 'Crear estante'],
  'the delete confirmation': ['Estantes', 'Opciones de Garaje', /Eliminar lugar/],
  Reorder: ['Estantes', 'Ordenar'],
  Labels: ['Estantes', 'Imprimir etiquetas'],
  'the choice of labels': ['Estantes', 'Imprimir etiquetas', /^Cajas/],
  Shelf: ['Estantes', ...SHELF],
  'the shelf menu': ['Estantes', ...SHELF, 'Opciones del estante'],
  'the purchase sheet': ['Estantes', ...SHELF, 'Nueva caja'],
  'Bin Detail': ['Estantes', ...BIN],
  'the item menu': ['Estantes', ...BIN, 'Luces'],
  'the shelf picker': ['Estantes', ...BIN, 'Mover'],
  'guided finding': ['Estantes', ...BIN, 'Guíame'],
  'the item editor': ['Estantes', ...BIN, 'Editar objetos', 'Editar Luces'],
  Capture: ['Estantes', ...BIN, 'Añadir fotos'],
  Review: ['Estantes', ...BIN, 'Añadir fotos', 'Hacer foto', 'Listo'],
  'the photo viewer': ['Estantes', ...BIN, 'Añadir fotos', 'Hacer foto', 'Listo', /foto 1 de 1/i],
  'Use existing label': ['Estantes', ...BIN, 'Opciones de la caja', /Usar etiqueta existente/],
  'the tag writer': ['Estantes', ...BIN, 'Opciones de la caja', /Grabar adhesivo NFC/],
  Settings: ['Ajustes'],
  'the language sheet': ['Ajustes', /Idioma/],
  Sharing: ['Ajustes', /Compartir/],
  Sync: ['Ajustes', /Sincronización/],
  'Back up and import': ['Ajustes', /Copias e importación/],
  'Recently deleted': ['Ajustes', /Papelera/],
  Privacy: ['Ajustes', /Privacidad/],
};

function collectTexts(node) {
  if (typeof node === 'string') return [node];
  const propTexts = TEXT_PROP_NAMES.map((name) => node.props[name]).filter(isString);
  return [...propTexts, ...node.children.flatMap(collectTexts)];
}

function renderInSpanish(options) {
  return renderApp({ services: createFakeServices({ languageTag: 'es-ES' }), ...options });
}

test('detects English on an English screen', async () => {
  await renderApp();
  await openTab('Shelves');
  expect(findEnglishTexts(collectTexts(screen.root))).toContain('Add your first shelf');
});

test.each(Object.entries(PATHS_BY_SCREEN))(
  'shows no English in %s',
  async (_name, [tab, ...buttons]) => {
    await renderInSpanish({ locations });
    await openTab(tab);
    for (const button of buttons) await pressControl(button);
    expect(findEnglishTexts(collectTexts(screen.root))).toEqual([]);
  },
);

test.each(['luces', 'luzes', 'zzzz'])('shows no English in the results for "%s"', async (query) => {
  await renderInSpanish({ locations });
  await openTab('Buscar');
  await enterText('Busca un objeto', query);
  expect(findEnglishTexts(collectTexts(screen.root))).toEqual([]);
});

test('shows no English on a fresh install', async () => {
  await renderInSpanish();
  for (const tab of ['Buscar', 'Estantes', 'Ajustes']) await openTab(tab);
  expect(findEnglishTexts(collectTexts(screen.root))).toEqual([]);
});

test('leaves only names and units the same in both languages', () => {
  const englishByKey = new Map(flattenStrings(translations.en));
  const sharedWords = flattenStrings(translations.es)
    .filter(([key, text]) => text === englishByKey.get(key))
    .flatMap(([, text]) => text.replace(/%\{\w+\}/g, '').match(/\p{L}{3,}/gu) ?? []);
  expect(new Set(sharedWords)).toEqual(new Set(['Español', 'Google', 'Drive', 'iCloud']));
});

test('has no English in the permission prompts', () => {
  const prompts = Object.values(spanishPrompts.ios);
  expect(prompts.filter((prompt) => /\b(the|your|and)\b/.test(prompt))).toEqual([]);
});
