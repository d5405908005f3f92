import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SIZES } from '../../context/theme';

import type { StatusIcon } from './platforms';

export type StatusAction = ComponentProps<typeof Button>;

interface StatusRowProps {
  icon: StatusIcon;
  title: string;
  message?: string;
  action?: StatusAction;
}

/** A row of a `RowGroup`. Its button moves under the text when the two do not fit side by side. */
export function StatusRow({ icon, title, message, action }: StatusRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.content}>
        <ListRow leading={<Icon {...icon} size={22} />} title={title} subtitle={message} />
      </View>
      {action && <Button isCompact {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SIZES.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  content: { flexBasis: 160, flexGrow: 1 },
  button: { marginVertical: 10 },
});
