import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';
import CheckMark from '../CheckMark';
import Touchable from '../Touchable';
import styles from './ItemRow.styles';

/** An item in Bin Detail. `isSelected` is undefined outside selection; a viewer gets no handlers. */
export default function ItemRow({ item, isSelected, onPress, onLongPress, onPutBack }) {
  const { t, formatNumber } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const isCheckedOut = item.checkedOutAt !== null;

  const content = (
    <>
      {isSelecting && <CheckMark isChecked={isSelected} />}
      <View style={styles.texts}>
        <AppText variant="row" color={isCheckedOut ? 'secondaryText' : 'text'}>
          {item.name}
          {Boolean(item.brand) && (
            <AppText variant="secondary" color="secondaryText">{`  ${item.brand}`}</AppText>
          )}
        </AppText>
        {isCheckedOut && (
          <AppText variant="secondary" color="accentText">
            {[t('common.takenOut'), item.checkoutNote].filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      {item.quantity > 1 && !isCheckedOut && (
        <AppText color="secondaryText">{`×${formatNumber(item.quantity)}`}</AppText>
      )}
    </>
  );

  if (!onPress) return <View style={styles.content}>{content}</View>;
  return (
    <View style={styles.row}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.content, styles.control]}
        pressedStyle={styles.pressed}
      >
        {content}
      </Touchable>
      {isCheckedOut && !isSelecting && (
        <Button
          isCompact
          variant="outline"
          label={t('common.putBack')}
          onPress={onPutBack}
          style={styles.putBack}
        />
      )}
    </View>
  );
}
