import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `RowGroup`, for virtualised lists, which render each row on its own. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<RowGroupItemProps>): ReactNode {
  return (
    <Card style={[styles.group, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
