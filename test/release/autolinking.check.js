const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { describe, test } = require('node:test');

const { listLocalModules, PROJECT_DIRECTORY } = require('../support/listLocalModules');

function resolveLinkedModules(platform) {
  const commandArguments = [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync('npx', commandArguments, { cwd: PROJECT_DIRECTORY })).modules;
}

for (const platform of ['apple', 'android']) {
  describe(`${platform} autolinking`, () => {
    const linkedModules = resolveLinkedModules(platform);

    for (const { name, config } of listLocalModules().filter(({ config }) => config[platform])) {
      test(`links ${name}`, () => {
        const linkedModule = linkedModules.find(({ packageName }) => packageName === name);
        assert.ok(linkedModule, `${name} is missing from the resolved modules`);
        for (const className of config[platform].modules) {
          assert.ok(
            JSON.stringify(linkedModule).includes(className),
            `${className} is not registered`,
          );
        }
      });
    }
  });
}
