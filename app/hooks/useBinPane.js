import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLayout } from '../context/LayoutContext';
import { showBin } from '../navigation/actions';

/**
 * Opens a bin in the screen's second pane in the layouts of `paneLayoutKinds`, and as a pushed
 * screen in the others. When the layout loses the pane, the open bin becomes a pushed screen.
 */
export function useBinPane(paneLayoutKinds) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paneBinId = useRoute().params?.paneBinId ?? null;
  const hasPane = paneLayoutKinds.includes(useLayout().kind);

  useEffect(() => {
    if (!paneBinId || hasPane || !isFocused) return;
    navigation.setParams({ paneBinId: null });
    showBin(navigation, paneBinId);
  }, [paneBinId, hasPane, isFocused, navigation]);

  return {
    paneBinId: hasPane ? paneBinId : null,
    openBin: (binId) =>
      hasPane ? navigation.setParams({ paneBinId: binId }) : showBin(navigation, binId),
    closeBin: () => navigation.setParams({ paneBinId: null }),
  };
}
