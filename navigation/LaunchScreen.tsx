import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../components/Logo';
import { useTheme } from '../context/ThemeContext';

/** Continues the native splash screen while the stored session loads. */
export function LaunchScreen(): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
