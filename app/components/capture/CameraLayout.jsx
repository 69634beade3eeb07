import { View } from 'react-native';

import styles from './CameraLayout.styles';
import { useLayout } from '../../context/LayoutContext';
import SplitPanes from '../layout/SplitPanes';
import Screen from '../Screen';

/**
 * Puts `controls` under the `viewfinder` on a phone. With two panes they move to the second one,
 * below `details`, and the viewfinder stays mounted.
 */
export default function CameraLayout({ header, viewfinder, details, controls }) {
  const isSingle = useLayout().kind === 'single';
  const footer = <View style={styles.controls}>{controls}</View>;

  return (
    <SplitPanes
      primary={
        <Screen header={header} footer={isSingle && footer}>
          {viewfinder}
        </Screen>
      }
      secondary={
        <Screen isScrollable footer={footer}>
          <View style={styles.details}>{details}</View>
        </Screen>
      }
    />
  );
}
