import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import styles from './NavigationHeader.styles';
import { useTranslation } from '../context/TranslationContext';

/** The header of a pushed screen. `left` replaces the back button; `children` replace the title. */
export default function NavigationHeader({ title, subtitle, left, right, children }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const backButton = (
    <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
  );

  return (
    <View style={styles.header}>
      <View style={styles.left}>
        <View style={styles.actions}>{left === undefined ? backButton : left}</View>
      </View>
      <View style={styles.center}>
        {children ?? (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.right}>
        <View style={styles.actions}>{right}</View>
      </View>
    </View>
  );
}
