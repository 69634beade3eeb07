const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

// Android backs up nothing once an app exceeds 25 MB, so the cloud backup lists only the inventory
// (expo-sqlite's directory) and AsyncStorage's database, and leaves the photos out.
const CLOUD_BACKUP_RULES = `<include domain="file" path="SQLite" />
    <include domain="database" path="." />`;

// Android 11 and earlier read the first file. From Android 12, a transfer to a new phone has its
// own section, which has no size limit and so takes everything.
const RULES_BY_RESOURCE_NAME = {
  backup_rules: `<full-backup-content>
    ${CLOUD_BACKUP_RULES}
</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
    ${CLOUD_BACKUP_RULES}
  </cloud-backup>
  <device-transfer />
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(RULES_BY_RESOURCE_NAME)) {
    const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
    await fs.writeFile(path.join(directory, `${name}.xml`), xml);
  }
  return config;
}

function referenceRuleFiles(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  const configWithFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAndroidManifest(configWithFiles, referenceRuleFiles);
};
