import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A confirmation, open while it is mounted. `children` go between the message and the buttons. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const visibility = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  // On iOS a field under the overlay would keep the focus, and still receive typed text.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={title} position="center" visibility={visibility} onDismiss={onCancel}>
      <Animated.View
        style={[
          styles.dialog,
          { backgroundColor: colors.background, borderColor: colors.divider },
          fadeStyle,
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="stackTitle" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
          {children}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onCancel} />
          </View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    borderRadius: SIZES.overlayRadius,
    borderWidth: StyleSheet.hairlineWidth,
    flexShrink: 1,
    marginBottom: 48,
    maxWidth: 380,
    width: '88%',
  },
  content: { gap: 10, padding: 22, paddingBottom: SIZES.gap, paddingTop: 26 },
  buttons: { gap: 4, marginTop: 8 },
});
