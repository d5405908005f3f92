import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../domain/map/projection';

/** Centres `children` on `point`. */
export function MarkerAnchor({ point, children }: PropsWithChildren<{ point: Point }>): ReactNode {
  return <View style={[styles.anchor, { left: point.x, top: point.y }]}>{children}</View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
