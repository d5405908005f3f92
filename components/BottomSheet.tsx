import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 80;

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
  const { t } = useTranslation();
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

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(requestDismissal);
      else dragOffset.set(withTiming(0));
    });

  const surfaceStyle = {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    paddingBottom: Math.max(insets.bottom, SIZES.gutter),
  };

  return (
    <Overlay label={title} position="flex-end" visibility={visibility} onDismiss={requestDismissal}>
      <Animated.View style={[styles.sheet, surfaceStyle, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.divider }]} />
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="stackTitle">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton
                isFilled
                icon="close"
                label={t('common.close')}
                onPress={requestDismissal}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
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
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexShrink: 1,
    maxWidth: SIZES.maxContentWidth,
    width: '100%',
  },
  handle: {
    alignSelf: 'center',
    borderRadius: SIZES.pillRadius,
    height: 5,
    marginTop: 8,
    width: 38,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZES.gap,
    paddingBottom: SIZES.gap,
    paddingHorizontal: SIZES.gutter,
    paddingTop: 4,
  },
  titles: { flex: 1, paddingLeft: 4 },
  content: { gap: SIZES.gap, paddingHorizontal: SIZES.gutter },
  footer: { gap: 8, paddingHorizontal: SIZES.gutter, paddingTop: SIZES.cardPadding },
});
