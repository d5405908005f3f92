import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type ColorName, SIZES, TYPOGRAPHY } from '../../context/theme';

interface InlineButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

/** A full-size touch target that takes only the room of a line of text. */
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
