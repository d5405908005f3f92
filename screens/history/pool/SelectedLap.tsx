import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../context/theme';
import { useControlColor } from '../../../context/ThemeContext';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedLap } from '../../../domain/laps/poolAnalysis';

import { useLapTexts } from './useLapTexts';

interface SelectedLapProps {
  lap: AnalyzedLap;
  lapCount: number;
  unit: DistanceUnit;
  /** The lap's value of the charted metric, with its unit. */
  valueText: string;
  onSelect: (lapIndex: number) => void;
  onEdit: (lap: AnalyzedLap) => void;
}

/** The chart's selection. Its arrows reach laps whose bars are too narrow to tap. */
export function SelectedLap({
  lap,
  lapCount,
  unit,
  valueText,
  onSelect,
  onEdit,
}: SelectedLapProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useControlColor();
  const texts = useLapTexts(lap, unit);
  const { lapIndex } = lap;

  return (
    <View style={[styles.row, { backgroundColor }]}>
      <IconButton
        icon="chevron-back"
        label={t('workout.lap.previous')}
        isDisabled={lapIndex === 0}
        onPress={() => onSelect(lapIndex - 1)}
      />
      <Touchable
        aria-label={t('workout.lap.edit', texts)}
        onPress={() => onEdit(lap)}
        style={styles.summary}
      >
        <View style={styles.valueRow}>
          <Text isTabular variant="label" align="center" style={styles.value}>
            {valueText}
          </Text>
          <Icon name="pencil" size={14} />
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('workout.lap.summary', texts)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('workout.lap.next')}
        isDisabled={lapIndex === lapCount - 1}
        onPress={() => onSelect(lapIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', borderRadius: SIZES.controlRadius, flexDirection: 'row' },
  summary: { flex: 1, paddingVertical: 8 },
  valueRow: { alignItems: 'center', flexDirection: 'row', gap: 6, justifyContent: 'center' },
  value: { flexShrink: 1 },
});
