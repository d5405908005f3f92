import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/FormatterContext';
import { MAX_FONT_SCALE, SIZES } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { DistanceUnit } from '../../../domain/entities';
import type { SplitBar } from '../../../domain/tracks/splitBars';
import { convertFromMetres } from '../../../domain/units';

export const NUMBER_COLUMN_WIDTH = 24;
/** At a font scale of 1. Every row has the same columns, so that the bars share one scale. */
const COLUMN_WIDTHS = { distance: 54, pace: 68 };

interface SplitRowProps {
  bar: SplitBar;
  index: number;
  unit: DistanceUnit;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (index: number | null) => void;
}

export const SplitRow = memo(function SplitRow({
  bar: { split, fraction, isFastest },
  index,
  unit,
  isLast,
  isSelected,
  onSelect,
}: SplitRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { quantities } = useFormatters();
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE.small);
  const pace = quantities.formatPace(split.paceS100);
  const time = quantities.formatClockTime(split.durationS);
  const distance = quantities.formatDistance(split.endDistanceM, unit);

  return (
    <Card style={[styles.slice, isLast && styles.lastSlice]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('openWater.splits.row', { number: index + 1, distance, time, pace, unit })}
        onPress={() => onSelect(isSelected ? null : index)}
        style={[styles.row, isSelected && { backgroundColor: colors.background }]}
      >
        <Text variant="captionStrong" isTabular style={styles.number}>
          {index + 1}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          isTabular
          style={{ minWidth: COLUMN_WIDTHS.distance * fontScale }}
        >
          {quantities.formatNumber(convertFromMetres(split.endDistanceM, unit))}
        </Text>
        <View style={styles.barArea}>
          <View
            style={[
              styles.bar,
              !isSelected && !isFastest && styles.mutedBar,
              {
                backgroundColor: isSelected ? colors.trophy : colors.accent,
                width: `${fraction * 100}%`,
              },
            ]}
          />
        </View>
        <View style={[styles.figures, { minWidth: COLUMN_WIDTHS.pace * fontScale }]}>
          <Text variant="label" isTabular>
            {pace}
          </Text>
          {isSelected && (
            <Text variant="small" color="textSecondary" isTabular>
              {t('openWater.splits.duration', { time })}
            </Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  slice: { borderRadius: 0, paddingHorizontal: 8, paddingVertical: 0 },
  lastSlice: {
    borderBottomLeftRadius: SIZES.cardRadius,
    borderBottomRightRadius: SIZES.cardRadius,
    paddingBottom: 8,
  },
  row: {
    alignItems: 'center',
    borderRadius: SIZES.controlRadius,
    flexDirection: 'row',
    gap: 4,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 8,
  },
  number: { minWidth: NUMBER_COLUMN_WIDTH },
  barArea: { flex: 1 },
  bar: { borderRadius: 5, height: 18 },
  mutedBar: { opacity: 0.38 },
  figures: { alignItems: 'flex-end' },
});
