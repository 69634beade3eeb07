import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../context/LayoutContext';
import { useServices } from '../context/ServicesContext';
import { useSheetList } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { MOTION_DURATION_MS } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import OverlayPane from './layout/OverlayPane';
import styles from './Toast.styles';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** The action that shows a toast often closes its screen straight afterwards. */
const OWN_NAVIGATION_WINDOW_MS = 1000;
/** Clears the tab bar or a screen's footer button. Two panes can have both. */
const BOTTOM_OFFSET = 84;
const SPLIT_BOTTOM_OFFSET = 140;
const TOP_OFFSET = 8;

function useAutoDismiss({ durationMs, onDismiss }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const dismissToast = useEffectEvent(onDismiss);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  // On another screen, Undo could lie on top of that screen's own button.
  useEffect(() => {
    const shownAt = clock.getTime();
    return navigation.addListener('state', () => {
      if (clock.getTime() - shownAt > OWN_NAVIGATION_WINDOW_MS) dismissToast();
    });
  }, [navigation, clock]);
}

/** Shows near the thumb, or at the top for an error and while a sheet or the keyboard is up. */
export default function Toast({ message, action, isError = false, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const durationMs = isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const hasOpenSheet = useSheetList().some((sheet) => !sheet.isClosing);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isAtTop = isError || hasOpenSheet || isKeyboardVisible;
  const bottomOffset = useLayout().kind === 'single' ? BOTTOM_OFFSET : SPLIT_BOTTOM_OFFSET;
  const position = isAtTop
    ? { top: insets.top + TOP_OFFSET }
    : { bottom: insets.bottom + bottomOffset };

  useAutoDismiss({ durationMs, onDismiss });

  function handleAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <OverlayPane isTyping={isAtTop}>
      <View style={[styles.anchor, position]}>
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[styles.toast, isError && styles.error, !isError && !action && styles.passive]}
        >
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            color={isError ? 'danger' : 'accent'}
          />
          <AppText variant="action" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Button isCompact variant="plain" label={action.label} onPress={handleAction} />
          )}
          {isError && (
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.dismiss')}
              onPress={onDismiss}
            />
          )}
        </Animated.View>
      </View>
    </OverlayPane>
  );
}
