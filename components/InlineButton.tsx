import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SIZES, TYPOGRAPHY } from '../context/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface InlineButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

/** A full-size touch target whose layout height is one line of text. */
export function InlineButton({ label, icon, color, onPress }: InlineButtonProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      <Icon name={icon} size={15} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 3,
    marginVertical: (TYPOGRAPHY.captionStrong.lineHeight - SIZES.touchTarget) / 2,
    minHeight: SIZES.touchTarget,
  },
});
