import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange(binIds)` when the set of bins that `labels` name changes. It starts empty. */
export function useVisibleBinsReport(labels, onChange) {
  const reportedKey = useRef('');
  const reportBinIds = useEffectEvent(onChange);

  useEffect(() => {
    const binIds = Array.from(new Set(labels.flatMap((label) => label.content.binIds)));
    const key = [...binIds].sort().join();
    if (key === reportedKey.current) return;
    reportedKey.current = key;
    reportBinIds(binIds);
  }, [labels]);
}
