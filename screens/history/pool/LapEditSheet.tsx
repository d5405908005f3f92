import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../context/theme';
import type { DistanceUnit, PoolWorkout } from '../../../domain/entities';
import { listLaps } from '../../../domain/laps/lapFigures';
import { type AnalyzedLap, analyzeLaps } from '../../../domain/laps/poolAnalysis';
import { EditSheet, type EditSheetProps } from '../workout/EditSheet';
import { TotalsPreview } from '../workout/TotalsPreview';

import { LapTableHeader, LapTableRow } from './LapTable';
import { useLapTexts } from './useLapTexts';

/** The props of every sheet that edits one lap. */
export interface LapSheetProps {
  workout: PoolWorkout;
  lap: AnalyzedLap;
  onClose: () => void;
}

interface LapEditSheetProps extends EditSheetProps {
  workout: PoolWorkout;
  /** The edit replaces `lapCount` laps from `lapIndex` on. */
  lapIndex: number;
  lapCount?: number;
}

/** Previews the affected laps before and after the edit, and the totals if they change. */
export function LapEditSheet({
  lapIndex,
  lapCount = 1,
  ...sheetProps
}: LapEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const { workout, action } = sheetProps;
  const edited = action.edit(workout);
  const currentLaps = listLaps(workout.segments);
  const editedLaps = listLaps(edited.segments);
  const endIndex = lapIndex + lapCount;
  const editedEndIndex = endIndex + editedLaps.length - currentLaps.length;

  return (
    <EditSheet {...sheetProps}>
      {edited.distanceM !== workout.distanceM && (
        <TotalsPreview before={workout} after={edited} figureNames={['distance', 'pace']} />
      )}
      <RowGroup>
        <LapTableHeader />
        <PreviewSection
          title={t('workout.preview.before')}
          laps={analyzeLaps(currentLaps.slice(lapIndex, endIndex), lapIndex, workout)}
          unit={workout.poolUnit}
          color="textSecondary"
        />
        <PreviewSection
          title={t('workout.preview.after')}
          laps={analyzeLaps(editedLaps.slice(lapIndex, editedEndIndex), lapIndex, workout)}
          unit={workout.poolUnit}
          color="accent"
        />
      </RowGroup>
    </EditSheet>
  );
}

interface PreviewRowProps {
  lap: AnalyzedLap;
  unit: DistanceUnit;
  color: ColorName;
}

interface PreviewSectionProps extends Omit<PreviewRowProps, 'lap'> {
  title: string;
  laps: AnalyzedLap[];
}

function PreviewSection({ title, laps, unit, color }: PreviewSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="small" color={color} style={styles.sectionTitle}>
        {title}
      </Text>
      {laps.map((lap) => (
        <PreviewRow key={lap.lapIndex} lap={lap} unit={unit} color={color} />
      ))}
    </View>
  );
}

function PreviewRow({ lap, unit, color }: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const texts = useLapTexts(lap, unit);
  return (
    <View accessible role="group" aria-label={t('workout.lap.description', texts)}>
      <LapTableRow lap={lap} unit={unit} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: 4, paddingTop: 10 },
  sectionTitle: { letterSpacing: 0.6, textTransform: 'uppercase' },
});
