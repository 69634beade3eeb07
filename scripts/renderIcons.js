// Renders the app icon, the adaptive icon layers and the splash image into assets/.
const { chromium } = require('@playwright/test');
const path = require('node:path');

const { use } = require('../playwright.config');

const SIZE = 1024;
const ACCENT = '#ffaa00';

/** A bin whose lid is lifted, showing a list. The mask keeps the list transparent. */
function drawMark({ color, scale }) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -522)" fill="${color}">
    <mask id="list"><rect width="1024" height="1024" fill="#fff"/>
      <path d="M376 556h272M392 640h240M408 724h130" stroke="#000" stroke-width="44" stroke-linecap="round"/>
    </mask>
    <rect x="196" y="268" width="632" height="104" rx="38" transform="rotate(-10 512 320)"/>
    <path mask="url(#list)" d="M268 452h488q30 0 26 30l-44 298q-8 50-58 50H344q-50 0-58-50l-44-298q-4-30 26-30z"/>
  </g>`;
}

const BACKDROP = `<radialGradient id="glow" cy=".42" r=".62"><stop stop-color="#3d2900"/><stop offset="1"/></radialGradient>
  <rect width="1024" height="1024" fill="url(#glow)"/>`;

// Android masks an adaptive icon to the middle 61% of its canvas.
const DRAWINGS_BY_FILE_NAME = {
  'icon.png': BACKDROP + drawMark({ color: ACCENT, scale: 1.02 }),
  'adaptive-icon.png': drawMark({ color: ACCENT, scale: 0.66 }),
  'monochrome-icon.png': drawMark({ color: '#fff', scale: 0.66 }),
  'splash-icon.png': drawMark({ color: ACCENT, scale: 1 }),
};

async function renderIcons() {
  const browser = await chromium.launch(use.launchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [fileName, drawing] of Object.entries(DRAWINGS_BY_FILE_NAME)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
