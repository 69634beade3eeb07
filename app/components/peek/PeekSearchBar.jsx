import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import styles from './PeekSearchBar.styles';
import { useTranslation } from '../../context/TranslationContext';
import { showFind } from '../../navigation/actions';
import AppText from '../AppText';
import CaptureButton from '../capture/CaptureButton';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function PeekSearchBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Touchable
          aria-label={t('peek.findItem')}
          onPress={() => showFind(navigation)}
          style={styles.search}
        >
          <Icon name="search" size={20} />
          <AppText numberOfLines={1} style={styles.placeholder}>
            {t('peek.findItem')}
          </AppText>
        </Touchable>
        <Touchable
          aria-label={t('peek.findByVoice')}
          onPress={() => showFind(navigation, { isListening: true })}
          style={styles.microphone}
        >
          <Icon name="mic" color="accent" />
        </Touchable>
      </View>
      <CaptureButton />
    </View>
  );
}
