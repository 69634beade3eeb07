import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { paginateLabels } from '../../utils/labels/paginateLabels';
import { PAPERS } from '../../utils/labels/papers';
import AppText from '../AppText';
import LabelPager from './LabelPager';
import styles from './LabelPreview.styles';

/** The pages of `sheet` as they will print. It takes the height that its parent has to spare. */
export default function LabelPreview({ sheet: { labels, paperSize, startIndex, hasCutLines } }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const hasLabels = labels.length > 0;
  const pages = useMemo(
    () => (hasLabels ? paginateLabels(labels, startIndex) : [[]]),
    [hasLabels, labels, startIndex],
  );
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);

  return (
    <>
      <View testID="label-preview" onLayout={handleLayout} style={styles.frame}>
        {size && (
          <LabelPager
            pages={pages}
            paper={PAPERS[paperSize]}
            hasCutLines={hasCutLines}
            size={size}
            pageIndex={pageIndex}
            onPageChange={setRequestedPageIndex}
          />
        )}
      </View>
      <AppText aria-live="polite" variant="secondary" color="secondaryText" style={styles.caption}>
        {hasLabels
          ? t('labelSheet.pageNumber', { page: pageIndex + 1, pageCount: pages.length })
          : t('labelSheet.noSelection')}
      </AppText>
    </>
  );
}
