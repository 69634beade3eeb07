import { View } from 'react-native';

import AppText from './AppText';
import styles from './SegmentedControl.styles';
import Touchable from './Touchable';

/** @param {{label: string, options: {value: string, label: string}[], value: string, onChange: Function}} props */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && styles.selected]}>
              <AppText variant="action" color={isSelected ? 'onAccent' : 'secondaryText'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
