import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { MOTION_DURATION_MS } from '../theme';

const OpenSheetContext = createContext(null);
const SheetListContext = createContext([]);

/** Holds the stack of open sheets, which SheetHost renders. */
export function SheetProvider({ children }) {
  const [sheets, setSheets] = useState([]);
  const nextKey = useRef(0);

  const openSheet = useCallback(
    (Component, props = {}) =>
      new Promise((resolve) => {
        const key = nextKey.current++;

        function closeSheet(result) {
          Keyboard.dismiss();
          setSheets((list) =>
            list.map((sheet) => (sheet.key === key ? { ...sheet, isClosing: true } : sheet)),
          );
          setTimeout(
            () => setSheets((list) => list.filter((sheet) => sheet.key !== key)),
            MOTION_DURATION_MS,
          );
          resolve(result);
        }

        Keyboard.dismiss();
        setSheets((list) => [...list, { key, Component, props, closeSheet, isClosing: false }]);
      }),
    [],
  );

  return (
    <OpenSheetContext value={openSheet}>
      <SheetListContext value={sheets}>{children}</SheetListContext>
    </OpenSheetContext>
  );
}

/**
 * Returns `openSheet(Component, props)`. The component renders a Sheet and also receives
 * `onClose(result)`. The promise resolves to that result, or to undefined on dismissal.
 */
export function useOpenSheet() {
  return useContext(OpenSheetContext);
}

export function useSheetList() {
  return useContext(SheetListContext);
}
