import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';

interface MapButtonProps extends ComponentProps<typeof IconButton> {
  isBusy?: boolean;
}

/** An icon button on a disc that stays opaque over the map while the button is disabled. */
export function MapButton({ isBusy, ...buttonProps }: MapButtonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.disc, { backgroundColor: colors.background }]}>
      {isBusy ? (
        <ActivityIndicator aria-label={buttonProps.label} color={colors.textPrimary} />
      ) : (
        <IconButton {...buttonProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: SIZES.pillRadius,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)',
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
