const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');
const { DEVICES } = require('../support/devices');

// Each project is one language on one device.
module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.js',
  fullyParallel: true,
  projects: ['en', 'es'].flatMap((language) =>
    Object.entries(DEVICES).map(([device, { width, height }]) => ({
      name: `${language}-${device}`,
      metadata: { language, device },
      use: { viewport: { width, height }, deviceScaleFactor: 1.5 },
    })),
  ),
});
