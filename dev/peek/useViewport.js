import clamp from 'lodash/clamp';
import { useEffect, useMemo, useState } from 'react';

const PHONE_VIEW = { width: 390, height: 760 };
const MAX_INITIAL_Y = 35;
const MIN_ZOOM = 0.3;
const MAX_ZOOM = 4;
const ZOOM_PER_WHEEL_PIXEL = 0.0015;
const MIN_DRAG_DISTANCE = 5;

/** Frames the first rack as a phone would. A short view looks at its upper rows. */
function getInitialPose({ width, height }) {
  const zoom = Math.min(width / PHONE_VIEW.width, 1);
  return { x: 0, y: clamp(PHONE_VIEW.height - height / zoom, 0, MAX_INITIAL_Y), zoom };
}

/**
 * Returns the viewport, which a drag and the wheel change. It listens on the container's parent,
 * so a drag may start on a caption, and then suppresses the click that would open it.
 */
export function useViewport(containerRef, size) {
  const [movedPose, setMovedPose] = useState(null);
  const initialPose = useMemo(() => size && getInitialPose(size), [size]);

  useEffect(() => {
    const setPose = (getPose) => setMovedPose((current) => getPose(current ?? initialPose));
    const element = containerRef.current.parentElement;
    const controller = new AbortController();
    const options = { signal: controller.signal, capture: true, passive: false };
    let pointer = null;
    let dragDistance = 0;

    function handlePointerDown({ clientX, clientY }) {
      pointer = { clientX, clientY };
      dragDistance = 0;
    }

    function handlePointerMove({ clientX, clientY, buttons }) {
      if (buttons === 0) pointer = null;
      if (!pointer) return;
      const deltaX = clientX - pointer.clientX;
      const deltaY = clientY - pointer.clientY;
      pointer = { clientX, clientY };
      dragDistance += Math.hypot(deltaX, deltaY);
      setPose(({ x, y, zoom }) => ({ x: x - deltaX / zoom, y: y - deltaY / zoom, zoom }));
    }

    function handleClick(event) {
      if (dragDistance > MIN_DRAG_DISTANCE) event.stopPropagation();
      dragDistance = 0;
    }

    function handleWheel(event) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      setPose((current) => {
        const factor = Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
        const zoom = clamp(current.zoom * factor, MIN_ZOOM, MAX_ZOOM);
        const shift = 1 / current.zoom - 1 / zoom;
        const x = current.x + (event.clientX - left) * shift;
        return { x, y: current.y + (event.clientY - top) * shift, zoom };
      });
    }

    Object.assign(element.style, { touchAction: 'none', userSelect: 'none' });
    element.addEventListener('pointerdown', handlePointerDown, options);
    element.addEventListener('click', handleClick, options);
    element.addEventListener('wheel', handleWheel, options);
    window.addEventListener('pointermove', handlePointerMove, options);
    return () => controller.abort();
  }, [containerRef, initialPose]);

  return useMemo(
    () => size && { ...(movedPose ?? initialPose), ...size },
    [movedPose, initialPose, size],
  );
}
