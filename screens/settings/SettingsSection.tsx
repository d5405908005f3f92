import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';

/** A titled group of rows. */
export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View>
      <SectionHeader title={title} style={styles.header} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8, paddingHorizontal: 2, paddingTop: 6 },
});
