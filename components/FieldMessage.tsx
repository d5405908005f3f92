import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldMessageProps {
  message: string;
  tone?: 'error' | 'warning';
}

export function FieldMessage({ message, tone = 'error' }: FieldMessageProps): ReactNode {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={17} color={tone} />
      <Text variant="caption" color={tone} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, paddingHorizontal: 4 },
  text: { flex: 1 },
});
