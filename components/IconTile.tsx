import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SIZES } from '../context/theme';
import { useControlColor } from '../context/ThemeContext';

import { Icon, type IconName } from './Icon';

/** The rounded square at the start of a list row. */
export function IconTile({ icon, color }: { icon: IconName; color?: ColorName }): ReactNode {
  const backgroundColor = useControlColor();

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: SIZES.controlRadius,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
