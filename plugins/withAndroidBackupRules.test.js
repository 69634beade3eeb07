import { XML } from 'expo/config-plugins';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import withAndroidBackupRules from './withAndroidBackupRules';

const { android: mods } = withAndroidBackupRules({ name: 'Lidless', slug: 'lidless' }).mods;
let platformProjectRoot;

beforeAll(async () => {
  platformProjectRoot = await fs.mkdtemp(path.join(os.tmpdir(), 'lidless-'));
  await mods.dangerous({ modRequest: { platformProjectRoot } });
});

afterAll(() => fs.rm(platformProjectRoot, { recursive: true }));

/** Resolves to the parsed resource that the manifest's `attribute` refers to. */
async function readRules(attribute) {
  const application = { $: { 'android:name': '.MainApplication' } };
  await mods.manifest({ modRequest: {}, modResults: { manifest: { application: [application] } } });
  const resourcePath = `app/src/main/res/${application.$[attribute].slice(1)}.xml`;
  return XML.readXMLAsync({ path: path.join(platformProjectRoot, resourcePath) });
}

const DATABASES_ONLY = {
  include: [{ $: { domain: 'file', path: 'SQLite' } }, { $: { domain: 'database', path: '.' } }],
};

test('backs up only the databases before Android 12', async () => {
  const rules = await readRules('android:fullBackupContent');
  expect(rules['full-backup-content']).toEqual(DATABASES_ONLY);
});

test('backs up only the databases from Android 12', async () => {
  const rules = await readRules('android:dataExtractionRules');
  expect(rules['data-extraction-rules']['cloud-backup']).toEqual([DATABASES_ONLY]);
});
