const path = require('node:path');

const { auditControls } = require('./auditControls');
const { createTranslator } = require('../../app/locales/createTranslator');
const { sizes } = require('../../app/theme');
const { expect, openPreview, setPreviewOption, test } = require('../e2e/previewTest');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LANGUAGE_TAGS = { en: 'en-US', es: 'es-ES' };
const PHONE_INSETS = { top: 47, bottom: 34 };
const ANIMATION_SETTLE_MS = 600;

/**
 * Declares a walk through the app that saves `screenshots/<language>-<device>/<name>.png` at each
 * `capture(name)`. `settings` are the preview's URL parameters. `press(key, params)` presses the
 * control named by a locale key, so one scene serves both languages.
 */
function defineScene(title, settings, runScene) {
  test(title, async ({ page }, { project }) => {
    const { language, device } = project.metadata;
    const { t } = createTranslator({ language, languageTag: LANGUAGE_TAGS[language] });
    if (device === 'phone') {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    }
    await openPreview(page, {
      camera: 'granted',
      ...settings,
      device,
      locale: LANGUAGE_TAGS[language],
    });

    const pressNamed = (name, role = 'button') =>
      page
        .getByRole(role, { name, exact: typeof name === 'string' })
        .last()
        .click();

    await runScene({
      page,
      t,
      device,
      pressNamed,
      press: (key, params) => pressNamed(t(key, params)),
      openTab: (routeName) => pressNamed(t(`tabs.${routeName}`), 'tab'),
      setOption: (name, value) => setPreviewOption(page, name, value),
      async capture(name) {
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
        expect.soft(await page.evaluate(auditControls, sizes.touchTarget), name).toEqual([]);
      },
    });
  });
}

module.exports = { defineScene };
