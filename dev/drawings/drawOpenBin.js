// Fluent Emoji, Copyright (c) Microsoft Corporation, MIT licence.
import iconSet from '@iconify-json/fluent-emoji-flat/icons.json';

const ICON_SIZE = 32;
const SLOTS = [
  { x: 0.24, y: 0.33, rotation: -12 },
  { x: 0.51, y: 0.3, rotation: 8 },
  { x: 0.77, y: 0.34, rotation: 16 },
  { x: 0.25, y: 0.68, rotation: 10 },
  { x: 0.51, y: 0.7, rotation: -9 },
  { x: 0.76, y: 0.67, rotation: -15 },
];

/** Returns an SVG data URI of an open bin from above. `angleIndex` rearranges the `icons`. */
export function drawOpenBin({ icons, color, angleIndex = 0, width = 900, height = 760 }) {
  const scale = (Math.min(width, height) * 0.34) / ICON_SIZE;
  const shapes = icons.map((name, index) => {
    const { x, y, rotation } = SLOTS[(index + angleIndex * 2) % SLOTS.length];
    const transform = `translate(${x * width} ${y * height}) rotate(${rotation}) scale(${scale}) translate(-16 -16)`;
    return `<g filter="url(#shadow)"><g transform="${transform}">${iconSet.icons[name].body}</g></g>`;
  });

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="170%">
      <feDropShadow dy="12" stdDeviation="10" flood-opacity=".55"/>
    </filter>
    <radialGradient id="shade" r=".72"><stop offset=".35" stop-opacity=".1"/><stop offset="1" stop-opacity=".7"/></radialGradient>
    <rect width="100%" height="100%" fill="${color}"/>
    <rect x="26" y="26" width="${width - 52}" height="${height - 52}" rx="44" fill="url(#shade)"/>
    ${shapes.join('')}
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
