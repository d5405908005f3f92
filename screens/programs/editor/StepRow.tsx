import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import type { DistanceUnit, Step } from '../../../domain/entities';
import { StepSummary } from '../StepSummary';

interface StepRowProps {
  step: Step;
  unit: DistanceUnit;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
}

export function StepRow({ step, unit, isDragging, onPress, onDragStart }: StepRowProps): ReactNode {
  const { colors } = useTheme();
  const draggingStyle = [styles.shadow, { backgroundColor: colors.accentSurface }];

  return (
    <View style={styles.cell}>
      <Card style={[styles.card, isDragging && draggingStyle]}>
        <Touchable onPress={onPress} onLongPress={onDragStart} style={styles.summary}>
          <StepSummary step={step} unit={unit} />
        </Touchable>
        {/* Screen reader users reorder with the move buttons in the step's sheet. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color={isDragging ? 'accent' : 'textSecondary'} />
        </Pressable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list positions a dragged row by the cells' heights, so the gap must be inside the cell.
  cell: { paddingVertical: 4 },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  shadow: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.18)' },
  summary: { flex: 1, paddingLeft: 14 },
  handle: { alignItems: 'center', justifyContent: 'center', width: 50 },
});
