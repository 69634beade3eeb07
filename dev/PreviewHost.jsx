import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import styles from './PreviewHost.styles';
import { PREVIEW_OPTIONS } from './previewOptions';
import { createPreviewSettings } from './previewSettings';
import { DEVICES } from '../test/support/devices';

const FRAME_MARGIN = 72;

/** The panel, beside the app in an iframe, so that the app measures a window of its own. */
export default function PreviewHost() {
  const frame = useRef(null);
  const windowSize = useWindowDimensions();
  const [settings] = useState(() => createPreviewSettings(PREVIEW_OPTIONS));
  const [, setRevision] = useState(0);
  const [frameUrl] = useState(
    () => `/?${new URLSearchParams(window.location.search)}&panel=hidden`,
  );

  useEffect(
    () => settings.onChange('camera', () => setRevision((revision) => revision + 1)),
    [settings],
  );

  function setOption(name, value) {
    settings.set(name, value);
    frame.current.contentWindow.postMessage({ previewOption: { name, value } });
    setRevision((revision) => revision + 1);
  }

  const { width, height } = DEVICES[settings.get('device')];
  const zoom = Math.min(
    1,
    (windowSize.height - FRAME_MARGIN) / height,
    (windowSize.width - styles.panel.width - FRAME_MARGIN) / width,
  );

  return (
    <div style={styles.page}>
      <main style={styles.stage}>
        <div style={{ ...styles.bezel, transform: `scale(${zoom})` }}>
          <iframe
            ref={frame}
            title="Lidless"
            src={frameUrl}
            style={{ ...styles.frame, width, height }}
          />
        </div>
      </main>
      <aside style={styles.panel}>
        <strong>Lidless preview</strong>
        <span>In Peek, drag to pan and scroll to zoom.</span>
        {PREVIEW_OPTIONS.map(({ name, label, values }) =>
          values ? (
            <label key={name} style={styles.option}>
              {label}
              <select
                value={settings.get(name)}
                onChange={(event) => setOption(name, event.target.value)}
              >
                {values.map((value) => (
                  <option key={value}>{value}</option>
                ))}
              </select>
            </label>
          ) : (
            <button key={name} type="button" onClick={() => setOption(name)}>
              {label}
            </button>
          ),
        )}
      </aside>
    </div>
  );
}
