import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RowGroupItem } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedLap } from '../../../domain/laps/poolAnalysis';

import { LapTableRow } from './LapTable';
import { useLapTexts } from './useLapTexts';

interface LapRowProps {
  lap: AnalyzedLap;
  unit: DistanceUnit;
  isLast: boolean;
  isSelected: boolean;
  onPress: (lap: AnalyzedLap) => void;
}

/** Memoised, so that a drag across the chart renders only the two rows whose selection changes. */
export const LapRow = memo(function LapRow({
  lap,
  unit,
  isLast,
  isSelected,
  onPress,
}: LapRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const description = t('workout.lap.description', useLapTexts(lap, unit));
  const note = getLapNote(lap, t);

  return (
    <RowGroupItem isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={note ? `${description}. ${note}` : description}
        onPress={() => onPress(lap)}
        style={[styles.row, isSelected && { backgroundColor: colors.accentSurface }]}
      >
        <LapTableRow lap={lap} unit={unit} color={lap.turnError ? 'warning' : 'textPrimary'} />
        {note && (
          <View style={styles.note}>
            {lap.turnError && <Icon name="sparkles" size={13} color="warning" />}
            <Text variant="caption" color={lap.turnError ? 'warning' : 'textSecondary'}>
              {note}
            </Text>
          </View>
        )}
      </Touchable>
    </RowGroupItem>
  );
});

function getLapNote({ turnError, isEstimated }: AnalyzedLap, t: TFunction): string | null {
  if (turnError) return t(`workout.turnErrors.${turnError.kind}.mark`);
  return isEstimated ? t('workout.lap.estimated') : null;
}

const styles = StyleSheet.create({
  row: { borderRadius: SIZES.controlRadius, marginHorizontal: -8, paddingHorizontal: 8 },
  note: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    justifyContent: 'flex-end',
    marginTop: -6,
    paddingBottom: 8,
  },
});
