import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

interface PreviewBoxProps {
  icon: IconName;
  caption?: string;
  text: string;
  trailing?: ReactNode;
  /** Undefined when there is nothing to play. */
  onPress?: () => void;
}

/** The tinted button that plays a setting's effect on the phone. */
export function PreviewBox({ icon, caption, text, trailing, onPress }: PreviewBoxProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      disabled={!onPress}
      onPress={onPress}
      style={[styles.box, { backgroundColor: colors.accentSurface }, !onPress && styles.opaque]}
    >
      <Icon name={icon} size={32} color={onPress ? 'accent' : 'textSecondary'} />
      <View style={styles.texts}>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        <Text variant="label">{text}</Text>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: SIZES.controlRadius,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: SIZES.gap,
    paddingVertical: 8,
  },
  // The text of a disabled box gives the reason, so it must keep its contrast.
  opaque: { opacity: 1 },
  texts: { flex: 1 },
});
