import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../context/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Text at the end of the row, such as a setting's current value. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactNode {
  const color = isDestructive ? 'error' : 'textPrimary';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      {leading}
      <TitleBlock title={title} caption={subtitle} color={color} />
      {value !== undefined && (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SIZES.gap,
    minHeight: 54,
    paddingVertical: 11,
  },
  value: { maxWidth: '50%' },
});
