import { LinearGradient } from 'expo-linear-gradient';
import clamp from 'lodash/clamp';
import { View } from 'react-native';

import BinChip from './BinChip';
import styles from './BinHero.styles';
import { colors } from '../../theme';
import BinPhotoPager from '../photos/BinPhotoPager';

const MIN_HEIGHT = 130;
const PHOTO_ASPECT_RATIO = 1.45;
const DRAWING_HEIGHT = 190;
const MAX_PANE_HEIGHT_RATIO = 0.38;

export function getHeroHeight({ bin, paneSize, topInset }) {
  const fullHeight = bin.photos.length > 0 ? paneSize.width / PHOTO_ASPECT_RATIO : DRAWING_HEIGHT;
  return (
    topInset + Math.round(clamp(paneSize.height * MAX_PANE_HEIGHT_RATIO, MIN_HEIGHT, fullHeight))
  );
}

export default function BinHero({ bin, height }) {
  return (
    <View style={[styles.hero, { height }]}>
      <BinPhotoPager bin={bin} />
      <LinearGradient colors={[colors.scrim, colors.transparent]} style={styles.topShade} />
      <LinearGradient colors={[colors.transparent, colors.background]} style={styles.bottomShade} />
      <View accessible role="heading" style={styles.chips}>
        <BinChip bin={bin} hasCode isLarge />
      </View>
    </View>
  );
}
