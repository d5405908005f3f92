import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LapTableRow } from './LapTable';
import { useLapTexts } from './useLapTexts';
import { Icon } from '../../../components/Icon';
import { RowGroupItem } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedLap } from '../../../domain/laps/poolAnalysis';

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
  const warning = lap.turnError && t(`workout.turnErrors.${lap.turnError.kind}.mark`);

  return (
    <RowGroupItem isFirst={false} isLast={isLast}>
      <Touchable
        aria-label={warning ? `${description}. ${warning}` : description}
        onPress={() => onPress(lap)}
        style={[styles.row, isSelected && { backgroundColor: colors.accentSurface }]}
      >
        <LapTableRow lap={lap} unit={unit} color={warning ? 'warning' : 'textPrimary'} />
        {warning && (
          <View style={styles.warning}>
            <Icon name="sparkles" size={13} color="warning" />
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          </View>
        )}
      </Touchable>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { borderRadius: SIZES.controlRadius, marginHorizontal: -8, paddingHorizontal: 8 },
  warning: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    justifyContent: 'flex-end',
    marginTop: -6,
    paddingBottom: 8,
  },
});
