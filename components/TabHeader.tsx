import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';

import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

/** The heavy centred title of a tab. */
export function TabHeader({ icon, title }: { icon: IconName | 'logo'; title: string }): ReactNode {
  return (
    <View style={styles.header}>
      {icon === 'logo' ? <Logo size={32} /> : <Icon name={icon} size={28} />}
      <Text role="heading" variant="tabTitle">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 9,
    justifyContent: 'center',
    minHeight: SIZES.headerHeight,
  },
});
