import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`. The size is null until the view has been laid out. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);

  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A covered screen can report an empty layout, which would unmount what depends on the size.
    if (layout.width === 0) return;
    setSize((current) =>
      current?.width === layout.width && current?.height === layout.height
        ? current
        : { width: layout.width, height: layout.height },
    );
  }, []);

  return [size, handleLayout];
}
