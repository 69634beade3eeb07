import { View } from 'react-native';

import BinAddress from './BinAddress';
import styles from './CheckedOutRow.styles';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';
import Touchable from '../Touchable';

/** An item that is taken out, with the bin that it goes back to. A viewer gets no `onPutBack`. */
export default function CheckedOutRow({ item, bin, hasSharedAlias, onOpen, onPutBack }) {
  const { t, formatDateTime } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.texts}>
        <AppText variant="row" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="secondary" color="accentText" style={styles.note}>
          {item.checkoutNote ?? t('find.outSince', { time: formatDateTime(item.checkedOutAt) })}
        </AppText>
        <BinAddress bin={bin} hasCode={hasSharedAlias} />
      </Touchable>
      {onPutBack && (
        <Button
          isCompact
          variant="outline"
          label={t('common.putBack')}
          accessibilityHint={item.name}
          onPress={onPutBack}
        />
      )}
    </View>
  );
}
