import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listLocalModules } from '../test/support/listLocalModules';

const SOURCES_BY_PLATFORM = {
  apple: { directoryName: 'ios', extension: '.swift' },
  android: { directoryName: 'android', extension: '.kt' },
};

const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), ([, match]) => match);

function readNativeSource(directory, platform) {
  const { directoryName, extension } = SOURCES_BY_PLATFORM[platform];
  return readdirSync(path.join(directory, directoryName), { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, directoryName, fileName), 'utf8'))
    .join('\n');
}

const localTargets = listLocalModules().flatMap(({ name, directory, config }) =>
  config.platforms.map((platform) => ({
    name,
    platform,
    classNames: config[platform].modules,
    javaScript: readFileSync(path.join(directory, 'index.js'), 'utf8'),
    nativeSource: readNativeSource(directory, platform),
  })),
);

// An inline module compiles into the app target, so it has no config and no index.js.
const assistantTarget = {
  name: 'ios-app-target',
  platform: 'apple',
  classNames: ['AssistantModule'],
  javaScript: readFileSync(path.join(__dirname, '../app/services/assistant.js'), 'utf8'),
  nativeSource: readFileSync(path.join(__dirname, 'ios-app-target/AssistantModule.swift'), 'utf8'),
};

// Kotlin cannot choose between Expo's overloads for a lambda that declares no parameter list.
test('gives every Kotlin Coroutine body an arrow', () => {
  const ambiguousTargets = localTargets.filter(({ nativeSource }) =>
    /Coroutine \{(?![^{}]*->)/.test(nativeSource),
  );
  expect(ambiguousTargets.map(({ name }) => name)).toEqual([]);
});

describe.each([...localTargets, assistantTarget])(
  '$name on $platform',
  ({ classNames, javaScript, nativeSource }) => {
    const calledNames = listMatches(javaScript, /nativeModule\??\.(\w+)\(/g);

    test('defines the classes that its config lists', () => {
      const definedNames = listMatches(nativeSource, /class (\w+)\s*:\s*Module/g);
      expect(definedNames).toEqual(classNames.map((className) => className.split('.').at(-1)));
    });

    test('has the name that JavaScript requires', () => {
      expect(listMatches(nativeSource, /^\s*Name\("(\w+)"\)/gm)).toEqual(
        listMatches(javaScript, /NativeModule\('(\w+)'\)/g),
      );
    });

    test('defines every function that JavaScript calls', () => {
      const definedNames = [
        'addListener',
        ...listMatches(nativeSource, /Function(?:<.+>)?\("(\w+)"\)/g),
      ];
      expect(calledNames).not.toEqual([]);
      expect(calledNames.filter((name) => !definedNames.includes(name))).toEqual([]);
    });

    test('declares every event that JavaScript listens to', () => {
      const declaredNames = listMatches(
        listMatches(nativeSource, /\bEvents\(([^)]*)\)/g).join(),
        /"(\w+)"/g,
      );
      const listenedNames = listMatches(javaScript, /addListener\(\s*'(\w+)'/g);
      expect(listenedNames.filter((name) => !declaredNames.includes(name))).toEqual([]);
    });
  },
);
