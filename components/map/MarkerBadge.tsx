import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const BADGE_SIZE = 30;

interface MarkerBadgeProps {
  text?: string;
  icon?: IconName;
  isStart?: boolean;
}

/** The disc that stands for a point on a map. Like the map's own labels, its text has one size. */
export function MarkerBadge({ text, icon, isStart }: MarkerBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isStart ? colors.success : colors.primary;

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor, borderColor: colors.background }]}>
      {text !== undefined && (
        <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
          {text}
        </Text>
      )}
      {icon && <Icon name={icon} size={13} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: SIZES.pillRadius,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 3,
    height: BADGE_SIZE,
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    paddingHorizontal: 6,
  },
});
