import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import { MAX_QUANTITY } from '../../utils/records/limits';
import AppText from '../AppText';
import CheckMark from '../CheckMark';
import Icon from '../Icon';
import Stepper from '../Stepper';
import Touchable from '../Touchable';
import styles from './ItemEditorRow.styles';

export default function ItemEditorRow({ row, badge, onChange, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { name, brand, quantity, isChecked } = row;

  return (
    <View style={styles.row}>
      {isChecked === undefined ? (
        <Touchable
          aria-label={t('editor.remove', { name })}
          onPress={onRemove}
          style={styles.leading}
        >
          <Icon name="remove-circle-outline" size={23} color="danger" />
        </Touchable>
      ) : (
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isChecked}
          onPress={() => onChange({ isChecked: !isChecked })}
          style={styles.leading}
        >
          <CheckMark isChecked={isChecked} />
        </Touchable>
      )}
      <Touchable aria-label={t('editor.edit', { name })} onPress={onEdit} style={styles.texts}>
        <AppText
          variant="row"
          numberOfLines={3}
          color={isChecked === false ? 'secondaryText' : 'text'}
        >
          {name}
        </AppText>
        {Boolean(brand || badge) && (
          <View style={styles.details}>
            {Boolean(brand) && (
              <AppText
                variant="secondary"
                color="secondaryText"
                numberOfLines={1}
                style={styles.brand}
              >
                {brand}
              </AppText>
            )}
            {badge}
          </View>
        )}
      </Touchable>
      <Stepper
        label={t('editor.quantityOf', { name })}
        value={quantity}
        min={1}
        max={MAX_QUANTITY}
        onChange={(value) => onChange({ quantity: value })}
      />
    </View>
  );
}
