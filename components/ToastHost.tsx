import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { TitleBlock } from './TitleBlock';
import type { ToastContent } from './useToast';

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' } as const;

const TOAST_CONFIG: ToastConfig = {
  themed: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** The host mounted last shows the toasts, so an overlay mounts its own above itself. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SIZES.headerHeight} />;
}

function ToastCard({ tone, title, message, action }: ToastContent): ReactNode {
  const { colors } = useTheme();

  return (
    <View role="alert" style={styles.container}>
      <Card isInverse style={[styles.card, { backgroundColor: colors.toast }]}>
        <Icon name={TONE_ICONS[tone]} size={24} color={tone} />
        <TitleBlock title={title} caption={message} />
        {action && (
          <Button
            isCompact
            // The toast's swipe would cancel a tap that moves by more than 2 points.
            isCancelable={false}
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: SIZES.maxContentWidth, paddingHorizontal: SIZES.gap, width: '100%' },
  card: {
    alignItems: 'center',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
});
