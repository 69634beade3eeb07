import { View } from 'react-native';

import styles from './SheetHost.styles';
import { SheetStateContext } from './SheetStateContext';
import { useSheetList } from '../../context/SheetContext';

/** Renders the open sheets over `children`, and hides what they cover from screen readers. */
export default function SheetHost({ children }) {
  const sheets = useSheetList();
  const topSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);

  return (
    <>
      {/* Without collapsable, a change of aria-hidden would re-parent the native screens. */}
      <View collapsable={false} aria-hidden={Boolean(topSheet)} style={styles.content}>
        {children}
      </View>
      {sheets.map(({ key, Component, props, closeSheet, isClosing }) => (
        <SheetStateContext key={key} value={{ isClosing, isOnTop: key === topSheet?.key }}>
          <Component {...props} onClose={closeSheet} />
        </SheetStateContext>
      ))}
    </>
  );
}
