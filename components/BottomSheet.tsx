import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  footer,
  hasUnsavedChanges,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - visibility.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }));

  function requestDismissal(): void {
    if (hasUnsavedChanges) {
      dragOffset.set(withTiming(0));
      setIsConfirming(true);
      return;
    }
    visibility.set(
      withTiming(0, { duration: MOTION_DURATION_MS }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const surfaceStyle = {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    paddingBottom: Math.max(insets.bottom, SIZES.gutter),
  };

  return (
    <Overlay label={title} position="flex-end" visibility={visibility} onDismiss={requestDismissal}>
      <Animated.View style={[styles.sheet, surfaceStyle, slideStyle]}>
        <SheetHeader
          title={title}
          subtitle={subtitle}
          dragOffset={dragOffset}
          onDismiss={requestDismissal}
        />
        <SheetScrollView>{children}</SheetScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
      {isConfirming && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: SIZES.overlayRadius,
    borderTopRightRadius: SIZES.overlayRadius,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexShrink: 1,
    maxWidth: SIZES.maxContentWidth,
    width: '100%',
  },
  footer: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: SIZES.cardPadding },
});
