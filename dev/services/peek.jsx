import { useEffect, useEffectEvent, useMemo, useRef, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { useSnapshot } from '../../app/context/InventoryContext';
import { useMeasuredSize } from '../../app/hooks/useMeasuredSize';
import { drawShelves } from '../peek/drawShelves';
import { buildTotes } from '../peek/shelfWorld';
import { simulateDetections } from '../peek/simulateDetections';
import { useViewport } from '../peek/useViewport';

export const PEEK_OPTIONS = [
  { name: 'peek', label: 'Peek camera', values: ['shelves', 'nothingInView', 'noCamera'] },
];

const FRAME_INTERVAL_MS = 1000 / 15;
const DETECTION_DELAY_MS = 60;
const CANVAS_STYLE = { width: '100%', height: '100%', cursor: 'grab' };

/** A shelf of the inventory's bins. Drag to pan, and use the wheel to walk closer. */
export function createPreviewPeekCamera({ settings }) {
  const subscribe = (listener) => settings.onChange('peek', listener);

  return function PreviewPeekCamera({ isActive, isTorchOn, onLayout, style, ...listeners }) {
    const mode = useSyncExternalStore(subscribe, () => settings.get('peek'));
    const { bins } = useSnapshot();
    const containerRef = useRef(null);
    const canvasRef = useRef(null);
    const [size, measureSize] = useMeasuredSize();
    const viewport = useViewport(containerRef, size);

    const totes = useMemo(() => buildTotes(mode === 'shelves' ? bins : []), [mode, bins]);

    const reportAvailability = useEffectEvent((isAvailable) =>
      isAvailable ? listeners.onReady({ hasTorch: true }) : listeners.onUnavailable(),
    );
    useEffect(() => {
      reportAvailability(mode !== 'noCamera');
    }, [mode]);

    useEffect(() => {
      if (viewport && isActive) drawShelves(canvasRef.current, totes, viewport, isTorchOn);
    }, [totes, viewport, isActive, isTorchOn]);

    const emitFrame = useEffectEvent((frame) => listeners.onFrame(frame));
    const captureFrame = useEffectEvent(() => viewport && simulateDetections(totes, viewport));
    useEffect(() => {
      if (!isActive) return undefined;
      const timer = setInterval(() => {
        const frame = captureFrame();
        if (frame) setTimeout(() => emitFrame(frame), DETECTION_DELAY_MS);
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isActive]);

    function handleLayout(event) {
      measureSize(event);
      onLayout(event);
    }

    return (
      <View ref={containerRef} aria-hidden onLayout={handleLayout} style={style}>
        <canvas ref={canvasRef} style={CANVAS_STYLE} />
      </View>
    );
  };
}
