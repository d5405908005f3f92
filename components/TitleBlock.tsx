import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './Text';

interface TitleBlockProps extends Pick<TextProps, 'variant' | 'color' | 'role'> {
  title: string;
  caption?: string;
}

/** A title over a secondary caption. It takes the remaining width of its row. */
export function TitleBlock({ title, caption, ...titleProps }: TitleBlockProps): ReactNode {
  return (
    <View style={styles.block}>
      <Text variant="label" {...titleProps}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1 },
});
