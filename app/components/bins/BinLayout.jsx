import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BinHero, { getHeroHeight } from './BinHero';
import styles from './BinLayout.styles';
import BinTopBar from './BinTopBar';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import RecyclingList from '../RecyclingList';

/** A phone's size, for the first render, before the pane has been measured. */
const DEFAULT_PANE_SIZE = { width: 390, height: 844 };
/** How far before the hero has scrolled away the top bar turns solid. */
const SOLID_BAR_LEAD = 110;
const MIN_COLUMNS_ASPECT_RATIO = 1.4;
const COLUMN_HERO_HEIGHT_RATIO = 0.55;
const BOTTOM_PADDING = 24;

/**
 * Arranges Bin Detail: the photo and `summary` above the items or, in a short wide pane such as the
 * lower half of a foldable, beside them.
 */
export default function BinLayout({ bin, summary, itemsHeader, listProps, topBarProps }) {
  const insets = useSafeAreaInsets();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const [isScrolled, setIsScrolled] = useState(false);
  const paneSize = measuredSize ?? DEFAULT_PANE_SIZE;
  const hasColumns = paneSize.width / paneSize.height >= MIN_COLUMNS_ASPECT_RATIO;
  const heroHeight = hasColumns
    ? Math.round(paneSize.height * COLUMN_HERO_HEIGHT_RATIO)
    : getHeroHeight({ bin, paneSize, topInset: insets.top });
  const contentStyle = { paddingBottom: insets.bottom + BOTTOM_PADDING };

  const handleScroll = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > heroHeight - insets.top - SOLID_BAR_LEAD);
  const overview = (
    <>
      <BinHero bin={bin} height={heroHeight} />
      {summary}
    </>
  );

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {hasColumns && (
        <View style={styles.column}>
          <ScrollView contentContainerStyle={contentStyle}>{overview}</ScrollView>
          <BinTopBar bin={bin} {...topBarProps} />
        </View>
      )}
      <View style={styles.column}>
        <RecyclingList
          {...listProps}
          onScroll={handleScroll}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <>
              {!hasColumns && overview}
              {itemsHeader}
            </>
          }
        />
        {!hasColumns && <BinTopBar bin={bin} isSolid={isScrolled} {...topBarProps} />}
      </View>
    </View>
  );
}
