const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

/** Returns `{ name, directory, config }` for each local Expo module. */
function listLocalModules() {
  return readdirSync(MODULES_DIRECTORY).flatMap((name) => {
    const directory = path.join(MODULES_DIRECTORY, name);
    const configPath = path.join(directory, 'expo-module.config.json');
    return existsSync(configPath)
      ? [{ name, directory, config: JSON.parse(readFileSync(configPath, 'utf8')) }]
      : [];
  });
}

module.exports = { listLocalModules, PROJECT_DIRECTORY };
