import { View } from 'react-native';

import BinAddress from './BinAddress';
import HighlightedText from './HighlightedText';
import styles from './ResultCard.styles';
import { useTranslation } from '../../context/TranslationContext';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import { listItemNames } from '../../utils/bins/listItemNames';
import AppText from '../AppText';
import BinThumbnail from '../bins/BinThumbnail';
import Button from '../Button';
import Icon from '../Icon';
import Touchable from '../Touchable';

function ItemDetails({ item: { brand, quantity }, terms }) {
  const { formatNumber } = useTranslation();
  if (!brand && quantity === 1) return null;
  return (
    <AppText variant="secondary" color="secondaryText">
      {Boolean(brand) && <HighlightedText text={brand} terms={terms} />}
      {Boolean(brand) && quantity > 1 && ' · '}
      {quantity > 1 && `×${formatNumber(quantity)}`}
    </AppText>
  );
}

function CheckoutNotice({ item, onPutBack }) {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="exit-outline" size={18} color="accentText" />
      <AppText variant="secondary" color="accentText" style={styles.noticeText}>
        {[t('common.takenOut'), item.checkoutNote].filter(Boolean).join(' · ')}
      </AppText>
      {onPutBack && (
        <Button isCompact variant="plain" label={t('common.putBack')} onPress={onPutBack} />
      )}
    </View>
  );
}

/** A matching `item` in `bin` or, without one, a bin whose label matches. */
export default function ResultCard({
  bin,
  item,
  terms,
  hasSharedAlias,
  isSelected,
  onOpen,
  onGuide,
  onPutBack,
}) {
  const { t } = useTranslation();
  const title = item ? item.name : t('find.binTitle', { label: getBinLabel(bin) });

  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable onPress={onOpen} style={styles.summary}>
        <BinThumbnail bin={bin} size={58} />
        <View style={styles.texts}>
          <AppText variant="heading">
            <HighlightedText text={title} terms={terms} />
          </AppText>
          {item ? (
            <ItemDetails item={item} terms={terms} />
          ) : (
            <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
              {listItemNames(bin) || t('bin.empty')}
            </AppText>
          )}
        </View>
      </Touchable>
      {item && item.checkedOutAt !== null && <CheckoutNotice item={item} onPutBack={onPutBack} />}
      <View style={styles.footer}>
        <Touchable onPress={onOpen} style={styles.address}>
          <BinAddress bin={bin} hasCode={hasSharedAlias || !item} />
        </Touchable>
        <Button
          isCompact
          variant="outline"
          icon="navigate"
          label={t('common.guideMe')}
          accessibilityHint={title}
          onPress={onGuide}
        />
      </View>
    </View>
  );
}
