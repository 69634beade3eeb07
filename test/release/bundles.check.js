// Checks the output of `expo export`. .ci/run produces it and runs this file.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, test } = require('node:test');

const BUNDLE_DIRECTORY = path.join(__dirname, '../../dist/export/_expo/static/js');
const ALLOWED_APP_HOSTS = ['www.googleapis.com', 'www.w3.org'];
const TRACKING_PACKAGES =
  /node_modules\/(@sentry|@react-native-firebase|expo-(updates|insights|observe|app-metrics))\//;

function readSources(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources, sourcesContent } = JSON.parse(
    readFileSync(path.join(directory, mapName), 'utf8'),
  );
  return sources.map((sourcePath, index) => ({ sourcePath, content: sourcesContent[index] ?? '' }));
}

function listHosts(content) {
  const code = content.replace(/\/\*[\s\S]*?\*\/|^\s*\/\/.*$/gm, '');
  return Array.from(code.matchAll(/https?:\/\/([a-z0-9-]+(?:\.[a-z0-9-]+)+)/g), ([, host]) => host);
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const sources = readSources(platform);
    const paths = sources.map(({ sourcePath }) => sourcePath);

    test('holds the app', () => {
      assert.ok(paths.includes('/app/App.jsx'));
    });

    test('holds no file from dev/, test/ or benchmarks/', () => {
      const developmentPaths = paths.filter((sourcePath) =>
        /^\/(dev|test|benchmarks)\/|\.test\.jsx?$/.test(sourcePath),
      );
      assert.deepEqual(developmentPaths, []);
    });

    test('holds no analytics or update client', () => {
      assert.deepEqual(
        paths.filter((sourcePath) => TRACKING_PACKAGES.test(sourcePath)),
        [],
      );
    });

    test('names no host in app code but Google Drive and the SVG namespace', () => {
      const hosts = sources
        .filter(({ sourcePath }) => !sourcePath.includes('node_modules/'))
        .flatMap(({ content }) => listHosts(content));
      assert.deepEqual(
        hosts.filter((host) => !ALLOWED_APP_HOSTS.includes(host)),
        [],
      );
    });
  });
}
