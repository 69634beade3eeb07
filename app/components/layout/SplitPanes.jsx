import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import styles from './SplitPanes.styles';
import { useLayout } from '../../context/LayoutContext';

/**
 * Lays out two panes on either side of the hinge: left and right, or upper and lower in tabletop
 * posture. A phone shows `primary` alone. `primary` stays mounted when the layout changes, and
 * each pane gets the safe-area insets of its own edges.
 *
 * `primaryWidth` overrides the left pane's width where no hinge dictates it.
 */
export default function SplitPanes({ primary, secondary, primaryWidth }) {
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const isSplit = layout.kind !== 'single';
  const isStacked = layout.kind === 'tabletop';

  const dimension = isStacked ? 'height' : 'width';
  const primarySize = layout.hasHinge ? layout.primarySize : (primaryWidth ?? layout.primarySize);
  const primaryInsets = isStacked ? { ...insets, bottom: 0 } : { ...insets, right: 0 };
  const secondaryInsets = isStacked ? { ...insets, top: 0 } : { ...insets, left: 0 };

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View
        testID="primary-pane"
        style={isSplit ? [styles.clip, { [dimension]: primarySize }] : styles.fill}
      >
        <SafeAreaInsetsContext value={isSplit ? primaryInsets : insets}>
          {primary}
        </SafeAreaInsetsContext>
      </View>
      {isSplit && (
        <>
          <View style={layout.gapSize > 0 ? { [dimension]: layout.gapSize } : styles.divider} />
          <View testID="secondary-pane" style={styles.fill}>
            <SafeAreaInsetsContext value={secondaryInsets}>{secondary}</SafeAreaInsetsContext>
          </View>
        </>
      )}
    </View>
  );
}
