import { useContext, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import AppText from '../AppText';
import IconButton from '../IconButton';
import styles from './Sheet.styles';
import { SheetStateContext } from './SheetStateContext';
import { useSheetMotion } from './useSheetMotion';
import OverlayPane from '../layout/OverlayPane';

const MIN_BOTTOM_PADDING = 16;
const TOP_MARGIN = 12;
/** The second tap of a double tap lands on the backdrop of the sheet that the first one opened. */
const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * The frame of a component passed to `openSheet`. The close button, the backdrop, a downward drag
 * and Android's back button all call `onDismiss()`. The content scrolls above the fixed `footer`;
 * with `isFullHeight` the child, usually a RecyclingList, scrolls itself.
 */
export default function Sheet({
  title,
  subtitle,
  footer,
  isFullHeight = false,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const { isClosing, isOnTop } = useContext(SheetStateContext);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [openedAt] = useState(clock.getTime);

  const dismissSheet = () => onDismiss();
  const { dragGesture, backdropStyle, panelStyle } = useSheetMotion({
    isClosing,
    onDismiss: dismissSheet,
  });
  useAndroidBack(isOnTop, dismissSheet);

  function handleBackdropPress() {
    if (clock.getTime() - openedAt > DOUBLE_TAP_INTERVAL_MS) dismissSheet();
  }

  const paddingBottom = Math.max(isKeyboardVisible ? 0 : insets.bottom, MIN_BOTTOM_PADDING);
  return (
    <View aria-hidden={!isOnTop} style={styles.cover}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={handleBackdropPress} style={styles.fill} />
      </Animated.View>
      <OverlayPane isTyping={isKeyboardVisible}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.anchor, { paddingTop: insets.top + TOP_MARGIN }]}
        >
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={dismissSheet}
            style={[styles.panel, isFullHeight && styles.fill, { paddingBottom }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <View style={styles.titles}>
                  <AppText role="heading" variant="headline" numberOfLines={3}>
                    {title}
                  </AppText>
                  {Boolean(subtitle) && (
                    <AppText variant="secondary" color="secondaryText">
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('common.close')}
                  onPress={dismissSheet}
                />
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </OverlayPane>
      {isClosing && <View style={styles.cover} />}
    </View>
  );
}
