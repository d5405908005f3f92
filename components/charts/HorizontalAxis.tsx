import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AxisLabel, layOutLabels } from './axisLabels';
import { AXIS_TEXT_HEIGHT, AxisText } from './AxisText';

const LABEL_BOX_WIDTH = 72;

interface HorizontalAxisProps {
  labels: AxisLabel[];
  plotWidth: number;
}

/** As many of `labels` as fit under a plot. */
export function HorizontalAxis({ labels, plotWidth }: HorizontalAxisProps): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {plotWidth > 0 &&
        layOutLabels(labels, plotWidth).map(({ centerX, text }) => (
          <AxisText
            key={centerX}
            align="center"
            style={[styles.label, { left: centerX - LABEL_BOX_WIDTH / 2 }]}
          >
            {text}
          </AxisText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_TEXT_HEIGHT },
  label: { position: 'absolute', width: LABEL_BOX_WIDTH },
});
