import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import { sizes } from '../../theme';
import IconButton from '../IconButton';
import LabelPage from './LabelPage';
import styles from './LabelPager.styles';

/** Swipes and steps through `pages` inside `size`. Mount it again when the width changes. */
export default function LabelPager({ pages, paper, hasCutLines, size, pageIndex, onPageChange }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [initialPageIndex] = useState(pageIndex);
  const { width, height } = size;
  const scale = Math.min((width - 2 * sizes.touchTarget) / paper.width, height / paper.height);
  const lastPageIndex = pages.length - 1;

  function showPage(index) {
    listRef.current.scrollToIndex({ index, animated: false });
    onPageChange(index);
  }

  function handleScroll({ nativeEvent }) {
    onPageChange(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastPageIndex));
  }

  function renderPage({ item: pageLabels, index }) {
    const codes = pageLabels.filter(Boolean).map((label) => label.code);
    const description = t('labelSheet.pageContents', { page: index + 1, codes: codes.join(', ') });
    return (
      <View accessible role="img" aria-label={description} style={[styles.page, size]}>
        <LabelPage pageLabels={pageLabels} paper={paper} hasCutLines={hasCutLines} scale={scale} />
      </View>
    );
  }

  const arrowInset = (width - paper.width * scale) / 2 - sizes.touchTarget;
  return (
    <View style={styles.pager}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={pages}
        renderItem={renderPage}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        initialScrollIndex={initialPageIndex}
        initialNumToRender={1}
        windowSize={3}
        onScroll={handleScroll}
      />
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
