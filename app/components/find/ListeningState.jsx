import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import styles from './ListeningState.styles';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import FindState from './FindState';
import Icon from '../Icon';

const PULSE_DURATION_MS = 800;
const PULSE_SCALE = 1.18;

/** Reanimated skips the pulse when the system asks for reduced motion. */
function PulsingMicrophone() {
  const scale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View aria-hidden style={styles.microphone}>
      <Animated.View style={[styles.halo, haloStyle]} />
      <View style={styles.core}>
        <Icon name="mic" size={38} color="accent" />
      </View>
    </View>
  );
}

/** Shows the words as they are recognized. `state` is useVoiceSearch's. */
export default function ListeningState({ state: { transcript }, onFinish, onCancel }) {
  const { t } = useTranslation();
  return (
    <FindState
      drawing={<PulsingMicrophone />}
      title={transcript || t('voice.listening')}
      message={t(transcript ? 'voice.privacy' : 'voice.example')}
    >
      {transcript ? (
        <Button variant="secondary" label={t('common.done')} onPress={onFinish} />
      ) : (
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      )}
    </FindState>
  );
}
