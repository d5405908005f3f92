import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SIZES } from '../context/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the line. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

/** The title of a card or list section. `children` is a control at the end of the line. */
export function SectionHeader({
  title,
  detail,
  style,
  children,
}: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: SIZES.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
});
