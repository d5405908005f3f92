import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { MOTION_DURATION_MS, SIZES } from '../context/theme';
import { OnSurfaceContext, useTheme } from '../context/ThemeContext';

import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Runs from 0 to 1 as the overlay appears. */
  visibility: SharedValue<number>;
  onDismiss: () => void;
}

/**
 * The dimmed layer under a dialog or a sheet. It keeps its content above the keyboard.
 *
 * - On iOS it also covers the share sheet and the in-app browser, so close it before opening those.
 * - Touches pass through its React ancestors. If it holds a field, a list around it needs
 *   `keyboardShouldPersistTaps="handled"`, or the first tap only hides the keyboard.
 */
export function Overlay({
  label,
  position,
  visibility,
  onDismiss,
  children,
}: PropsWithChildren<OverlayProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  useEffect(() => {
    visibility.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [visibility]);

  // An Android modal is a window of its own, which the app's gesture root does not cover.
  const content = (
    <GestureHandlerRootView>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.layer, { justifyContent: position, paddingTop: insets.top + SIZES.gap }]}
        >
          <OnSurfaceContext value={false}>{children}</OnSurfaceContext>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </GestureHandlerRootView>
  );

  // iOS cannot present a modal, or the share sheet, while another modal is being dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
