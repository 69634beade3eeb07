const MARKER_FONT = 'PermanentMarker_400Regular';

/** Returns a data URI of a tub with `text` on masking tape. A canvas can use the app's fonts. */
export function drawTapeLabel({ text, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const shade = context.createLinearGradient(0, 0, 0, height);
  shade.addColorStop(0, '#a23a32');
  shade.addColorStop(1, '#57201c');
  context.fillStyle = shade;
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#2f6b4a';
  context.fillRect(0, 0, width, height * 0.16);

  context.translate(width / 2, height / 2);
  context.rotate(-0.04);
  context.fillStyle = '#ecd9a7';
  context.fillRect(-width * 0.29, -width * 0.1, width * 0.58, width * 0.2);
  context.fillStyle = '#1c1608';
  context.font = `${width * 0.115}px ${MARKER_FONT}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(text, 0, 0);
  return canvas.toDataURL();
}
