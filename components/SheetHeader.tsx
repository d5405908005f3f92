import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SIZES } from '../context/theme';
import { useTheme } from '../context/ThemeContext';

import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Receives the distance by which the header is dragged down. */
  dragOffset: SharedValue<number>;
  onDismiss: () => void;
}

/** The drag handle, title and close button of a `BottomSheet`. */
export function SheetHeader({
  title,
  subtitle,
  dragOffset,
  onDismiss,
}: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
      else dragOffset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <View style={[styles.handle, { backgroundColor: colors.divider }]} />
        <View style={styles.titleRow}>
          <TitleBlock role="heading" variant="stackTitle" title={title} caption={subtitle} />
          <IconButton isFilled icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    borderRadius: SIZES.pillRadius,
    height: 5,
    marginTop: 8,
    width: 38,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZES.gap,
    paddingBottom: SIZES.gap,
    paddingLeft: SIZES.gutter + 4,
    paddingRight: SIZES.gutter,
    paddingTop: 8,
  },
});
