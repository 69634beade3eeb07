import clamp from 'lodash/clamp';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import { sizes } from '../../theme';
import IconButton from '../IconButton';
import LabelPage from './LabelPage';
import styles from './LabelPager.styles';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Swipes and steps through `pages` inside `size`. Only the pages beside the current one are drawn. */
export default function LabelPager({ pages, paper, hasCutLines, size, pageIndex, onPageChange }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const { width, height } = size;
  const scale = Math.min((width - 2 * sizes.touchTarget) / paper.width, height / paper.height);
  const lastPageIndex = pages.length - 1;

  function scrollToPage(index) {
    scrollViewRef.current.scrollTo({ x: index * width, animated: false });
  }

  function showPage(index) {
    scrollToPage(index);
    onPageChange(index);
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // A late event from before a resize has an offset in another page width.
    if (Math.abs(layoutMeasurement.width - width) > 1) return;
    onPageChange(clamp(Math.round(contentOffset.x / width), 0, lastPageIndex));
  }

  function renderPage(pageLabels, index) {
    if (Math.abs(index - pageIndex) > 1) return <View key={index} style={size} />;
    const codes = pageLabels.filter(Boolean).map((label) => label.code);
    const description = t('labelSheet.pageContents', { page: index + 1, codes: codes.join(', ') });
    return (
      <View key={index} accessible role="img" aria-label={description} style={[styles.page, size]}>
        <LabelPage pageLabels={pageLabels} paper={paper} hasCutLines={hasCutLines} scale={scale} />
      </View>
    );
  }

  const arrowInset = (width - paper.width * scale) / 2 - sizes.touchTarget;
  return (
    <View style={[styles.pager, size]}>
      <ScrollView
        key={width}
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onContentSizeChange={() => scrollToPage(pageIndex)}
        onScroll={handleScroll}
      >
        {pages.map(renderPage)}
      </ScrollView>
      {pages.length > 1 && (
        <View style={[styles.arrows, { paddingHorizontal: arrowInset }]}>
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('labelSheet.previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('labelSheet.nextPage')}
            isDisabled={pageIndex === lastPageIndex}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
