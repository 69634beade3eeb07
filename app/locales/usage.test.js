import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { translations } from './translations';
import { flattenStrings } from '../../test/support/englishStrings';

const APP_DIRECTORY = path.join(__dirname, '..');

const source = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
  .map((fileName) => readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8'))
  .join('\n');

const definedKeys = new Set(
  flattenStrings(translations.en).map(([key]) => key.replace(/\.(one|other)$/, '')),
);
const sectionPattern = Object.keys(translations.en).join('|');
const listMatches = (pattern) => Array.from(source.matchAll(pattern), ([, match]) => match);
const literalKeys = listMatches(new RegExp(`['"]((?:${sectionPattern})\\.[\\w.]+)['"]`, 'g'));

test('defines every key that the code passes to t', () => {
  const keys = listMatches(/\bt\(\s*'([^']+)'/g);
  expect(keys.filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('uses every key that it defines', () => {
  const computedPrefixes = listMatches(
    new RegExp(`\`((?:${sectionPattern})\\.[\\w.]*)\\$\\{`, 'g'),
  );
  const prefixes = [...computedPrefixes, ...literalKeys.map((key) => `${key}.`)];
  const isUsed = (key) =>
    literalKeys.includes(key) || prefixes.some((prefix) => key.startsWith(prefix));
  expect([...definedKeys].filter((key) => !isUsed(key))).toEqual([]);
});
