/** @jest-environment node */
const { IOSConfig, XML } = require('expo/config-plugins');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const withSystemSearch = require('./withSystemSearch');
const englishStrings = require('../app/locales/system/en.json');
const spanishStrings = require('../app/locales/system/es.json');
const { parseFindLink } = require('../app/utils/search/findLinks');

const config = withSystemSearch({
  name: 'Lidless',
  slug: 'lidless',
  android: { package: 'app.lidless' },
});
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), ([, match]) => match);

describe('on Android', () => {
  let projectDirectory;
  const readResource = (name) =>
    XML.readXMLAsync({ path: path.join(projectDirectory, 'app/src/main/res', name) });

  beforeAll(async () => {
    projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lidless-'));
    await config.mods.android.dangerous({
      ...config,
      modRequest: { platformProjectRoot: projectDirectory },
    });
  });
  afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

  test('gives the Find shortcut a link that the app parses', async () => {
    const [{ intent }] = (await readResource('xml/shortcuts.xml')).shortcuts.shortcut;
    expect(parseFindLink(intent[0].$['android:data'])).toEqual({ query: '' });
  });

  test('gives the App Action a link that carries the spoken query', async () => {
    const [{ intent }] = (await readResource('xml/shortcuts.xml')).shortcuts.capability;
    const url = intent[0]['url-template'][0].$['android:value'].replace('{?q}', '?q=tent');
    expect(parseFindLink(url)).toEqual({ query: 'tent' });
  });

  test('labels the shortcut in Spanish', async () => {
    const { resources } = await readResource('values-b+es/shortcut_strings.xml');
    expect(resources.string.map((entry) => entry._)).toEqual(['Buscar', 'Buscar un objeto']);
  });

  test('references the shortcuts once when prebuild runs twice', async () => {
    const activity = { $: { 'android:name': '.MainActivity' } };
    const modResults = { manifest: { application: [{ activity: [activity] }] } };
    await config.mods.android.manifest({ modResults, modRequest: {} });
    await config.mods.android.manifest({ modResults, modRequest: {} });
    expect(activity['meta-data'].map(({ $ }) => $['android:resource'])).toEqual(['@xml/shortcuts']);
  });
});

describe('on iOS', () => {
  const EMPTY_XCODE_PROJECT = `{
    objects = {
/* Begin PBXBuildFile section */
      A1 = { isa = PBXBuildFile; };
/* End PBXBuildFile section */
/* Begin PBXFileReference section */
      A2 = { isa = PBXFileReference; };
/* End PBXFileReference section */
/* Begin PBXGroup section */
      A3 = { isa = PBXGroup; children = (); name = Supporting; };
/* End PBXGroup section */
/* Begin PBXProject section */
      A4 = { isa = PBXProject; };
/* End PBXProject section */
/* Begin PBXResourcesBuildPhase section */
      A5 /* Resources */ = { isa = PBXResourcesBuildPhase; files = (); };
/* End PBXResourcesBuildPhase section */
    };
  }
`;
  let projectDirectory;
  let project;

  const runMod = () =>
    config.mods.ios.xcodeproj({
      modResults: project,
      modRequest: {
        platformProjectRoot: path.join(projectDirectory, 'ios'),
        projectName: 'Lidless',
      },
    });
  const listResources = () =>
    project.pbxResourcesBuildPhaseObj().files.map(({ comment }) => comment);

  beforeEach(async () => {
    projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lidless-'));
    const xcodeDirectory = path.join(projectDirectory, 'ios/Lidless.xcodeproj');
    fs.mkdirSync(xcodeDirectory, { recursive: true });
    fs.writeFileSync(path.join(xcodeDirectory, 'project.pbxproj'), EMPTY_XCODE_PROJECT);
    project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    await runMod();
  });
  afterEach(() => fs.rmSync(projectDirectory, { recursive: true }));

  test('adds each strings file as one resource', () => {
    expect(listResources()).toEqual([
      'AppShortcuts.strings in Resources',
      'Assistant.strings in Resources',
    ]);
  });

  test('lists each language in the variant group', () => {
    const groupKey = project.findPBXVariantGroupKey({ name: 'AppShortcuts.strings' });
    const { children } = project.getPBXVariantGroupByKey(groupKey);
    const files = children.map(({ value }) => project.pbxFileReferenceSection()[value]);
    expect(files).toMatchObject([
      { name: 'en', path: '"en.lproj/AppShortcuts.strings"' },
      { name: 'es', path: '"es.lproj/AppShortcuts.strings"' },
    ]);
  });

  test('adds no resource when prebuild runs twice', async () => {
    await runMod();
    expect(listResources()).toHaveLength(2);
  });

  test('quotes the key and the value of a translation', () => {
    const filePath = path.join(
      projectDirectory,
      'ios/Lidless/Supporting/es.lproj/Assistant.strings',
    );
    expect(fs.readFileSync(filePath, 'utf8')).toContain('"Find an item" = "Buscar un objeto";');
  });
});

describe.each([
  ['English', englishStrings],
  ['Spanish', spanishStrings],
])('Siri in %s', (_, { siriPhrases, siriTexts }) => {
  const swiftSource = ['FindItemIntent.swift', 'ItemNameEntity.swift']
    .map((name) => fs.readFileSync(path.join(__dirname, '../modules/ios-app-target', name), 'utf8'))
    .join('\n');

  test('has every phrase of the Swift source', () => {
    const phrases = listMatches(swiftSource, /"(.*applicationName.*)"/g).map((phrase) =>
      phrase.replace(/\\\(\\?\.\$?(\w+)\)/g, '${$1}'),
    );
    expect(Object.keys(siriPhrases)).toEqual(phrases);
  });

  test('keeps the app name and the parameter in each phrase', () => {
    const listVariables = (phrase) => listMatches(phrase, /\$\{(\w+)\}/g).sort();
    expect(Object.values(siriPhrases).map(listVariables)).toEqual(
      Object.keys(siriPhrases).map(listVariables),
    );
  });

  test('has every text of the Swift source', () => {
    const texts = listMatches(swiftSource, /"([^"]+)", table: "Assistant"/g);
    expect(new Set(Object.keys(siriTexts))).toEqual(new Set(texts));
  });
});
