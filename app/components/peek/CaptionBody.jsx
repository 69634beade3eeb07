import { View } from 'react-native';

import styles from './CaptionBody.styles';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_CAPTION_FONT_SCALE } from '../../utils/peek/captionGeometry';
import AppText from '../AppText';
import LabelChip from '../bins/LabelChip';

function CaptionText({ style, ...props }) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      style={[styles.text, style]}
      {...props}
    />
  );
}

/** As much of a caption's `content` as its `size` holds. */
export default function CaptionBody({ content, size, title, emptyText }) {
  const { formatNumber } = useTranslation();
  if (size === 'chip') return <LabelChip text={content.label} isAlias={content.isAlias} />;

  const lines = size === 'line' ? content.lines.slice(0, 1) : content.lines;
  // The title of a shared label already counts its bins.
  const hiddenCount = content.binIds.length > 1 ? 0 : content.entryCount - lines.length;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.chip}>
          <LabelChip text={title} isAlias={content.isAlias} />
        </View>
        {hiddenCount > 0 && (
          <CaptionText color="accent" style={styles.count}>
            {`+${formatNumber(hiddenCount)}`}
          </CaptionText>
        )}
      </View>
      {lines.map(({ key, text, isMatch }) => (
        <CaptionText key={key} color={isMatch ? 'accent' : 'text'} style={isMatch && styles.match}>
          {text}
        </CaptionText>
      ))}
      {lines.length === 0 && <CaptionText color="secondaryText">{emptyText}</CaptionText>}
    </>
  );
}
