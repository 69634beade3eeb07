import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { yieldToEventLoop } from '../../utils/async/yieldToEventLoop';
import { createError } from '../../utils/errors/createError';

const RENDER_INTERVAL_MS = 100;

/**
 * Runs `runTask(reportProgress)` once, and passes `{ result }` or `{ error }` to `onSettled`. After
 * `cancelTask()`, the task's next `reportProgress(ratio)` rejects with CANCELLED. `ratio` is null
 * until the task reports one.
 */
export function useProgressTask(runTask, onSettled) {
  const { clock } = useServices();
  const [ratio, setRatio] = useState(null);
  const isCancelled = useRef(false);

  const startTask = useEffectEvent(async () => {
    let renderedAt = -Infinity;

    async function reportProgress(nextRatio) {
      if (isCancelled.current) throw createError('CANCELLED', 'The user cancelled the task');
      if (clock.getTime() - renderedAt < RENDER_INTERVAL_MS) return;
      setRatio(nextRatio);
      // File handles are synchronous, so only a timer lets the bar render and Cancel respond.
      await yieldToEventLoop();
      renderedAt = clock.getTime();
    }

    try {
      onSettled({ result: await runTask(reportProgress) });
    } catch (error) {
      onSettled({ error });
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => startTask());
    return () => clearTimeout(timer);
  }, []);

  function cancelTask() {
    isCancelled.current = true;
  }

  return { ratio, cancelTask };
}
