const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

// Each project is one language on one device.
const DEVICE_VIEWPORTS = {
  phone: PHONE,
  smallPhone: SMALL_PHONE,
  tablet: { width: 1180, height: 820 },
  unfolded: { width: 840, height: 700 },
  book: { width: 840, height: 700 },
  tabletop: { width: 700, height: 840 },
};

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.js',
  fullyParallel: true,
  projects: ['en', 'es'].flatMap((language) =>
    Object.entries(DEVICE_VIEWPORTS).map(([device, viewport]) => ({
      name: `${language}-${device}`,
      metadata: { language, device },
      use: { viewport, deviceScaleFactor: 1.5 },
    })),
  ),
});
