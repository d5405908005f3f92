import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DotLabel } from '../../../components/DotLabel';
import { Text, type TextProps } from '../../../components/Text';
import { type ColorName, SIZES } from '../../../context/theme';
import type { DistanceUnit } from '../../../domain/entities';
import type { AnalyzedLap } from '../../../domain/laps/poolAnalysis';

import { useIsStacked } from './LapTableLayout';
import { useLapTexts } from './useLapTexts';

/** Screen readers skip the column titles, because each row's label names its figures. */
export function LapTableHeader(): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const textProps = { variant: 'small', color: 'textSecondary' } as const;

  return (
    <View aria-hidden style={styles.header}>
      {!isStacked && (
        <View style={[styles.identity, styles.identityColumn]}>
          <Text {...textProps} style={styles.number}>
            {t('workout.columns.number')}
          </Text>
          <Text {...textProps}>{t('common.figures.style')}</Text>
        </View>
      )}
      <View style={styles.figures}>
        <Cell {...textProps} style={styles.timeCell}>
          {t('workout.columns.time')}
        </Cell>
        <Cell {...textProps} style={styles.paceCell}>
          {t('common.figures.pace')}
        </Cell>
        <Cell {...textProps} style={styles.countCell}>
          {t('workout.columns.strokes')}
        </Cell>
        <Cell {...textProps} style={styles.countCell}>
          {t('common.figures.swolf')}
        </Cell>
      </View>
    </View>
  );
}

interface LapTableRowProps {
  lap: AnalyzedLap;
  unit: DistanceUnit;
  color: ColorName;
}

/** On a narrow screen, or with large text, the figures take a second line. */
export function LapTableRow({ lap, unit, color }: LapTableRowProps): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const texts = useLapTexts(lap, unit);

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      <View style={[styles.identity, isStacked ? styles.identityLine : styles.identityColumn]}>
        <Text isTabular variant="caption" color={color} style={styles.number}>
          {texts.number}
        </Text>
        <View style={[styles.styleCell, isStacked && styles.stackedStyleCell]}>
          <DotLabel
            dotColor={lap.style}
            label={t(`common.stylesShort.${lap.style}`)}
            variant="captionStrong"
            color={color}
          />
          <Text variant="caption" color="textSecondary" style={styles.distance}>
            {texts.distance}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        <Cell variant="label" color={color} style={styles.timeCell}>
          {texts.time}
        </Cell>
        <Cell color={color} style={styles.paceCell}>
          {texts.pace}
        </Cell>
        <Cell color={color} style={styles.countCell}>
          {texts.strokes}
        </Cell>
        <Cell color={color} style={styles.countCell}>
          {texts.swolf}
        </Cell>
      </View>
    </View>
  );
}

function Cell(textProps: TextProps): ReactNode {
  return <Text isTabular align="right" numberOfLines={1} adjustsFontSizeToFit {...textProps} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: 8 },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: SIZES.touchTarget,
    paddingVertical: 6,
  },
  stackedRow: { flexWrap: 'wrap', paddingVertical: 8, rowGap: 2 },
  identity: { alignItems: 'center', flexDirection: 'row' },
  identityColumn: { flex: 1, minWidth: 107 },
  identityLine: { width: '100%' },
  number: { minWidth: 28, paddingRight: 2 },
  styleCell: { flexShrink: 1 },
  stackedStyleCell: { flexDirection: 'row' },
  distance: { marginLeft: 13 },
  figures: { flex: 2, flexDirection: 'row', alignItems: 'center', minWidth: '50%' },
  timeCell: { flex: 11, letterSpacing: -0.4 },
  paceCell: { flex: 13, letterSpacing: -0.4 },
  countCell: { flex: 10.5 },
});
