import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { useFormatters } from '../../../context/FormatterContext';
import type { PoolWorkout } from '../../../domain/entities';
import { type AnalyzedLap, analyzePoolWorkout } from '../../../domain/laps/poolAnalysis';
import { WorkoutBestsCard } from '../workout/WorkoutBestsCard';
import { WorkoutNotices } from '../workout/WorkoutNotices';
import { WorkoutOverview } from '../workout/WorkoutOverview';

import { LapChartCard } from './LapChartCard';
import { LapTableLayout } from './LapTableLayout';
import { ProgramCard } from './ProgramCard';
import { RepairSheet } from './RepairSheet';
import { SetList } from './SetList';
import type { SheetRequest } from './SheetRequest';
import { TurnErrorBanner } from './TurnErrorBanner';

export function PoolBody({ workout }: { workout: PoolWorkout }): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const analysis = useMemo(() => analyzePoolWorkout(workout), [workout]);
  const [selectedLapIndex, setSelectedLapIndex] = useState<number | null>(null);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const selectedLap = selectedLapIndex === null ? undefined : analysis.laps[selectedLapIndex];
  const { poolLength, poolUnit, programId } = workout;

  const openLapMenu = useCallback(
    (lap: AnalyzedLap) => setSheetRequest({ kind: 'lapMenu', workout, lap }),
    [workout],
  );

  const header = (
    <>
      <WorkoutOverview workout={workout}>
        <Chip
          role="button"
          label={t('common.poolName', {
            length: quantities.formatPoolLength(poolLength, poolUnit),
          })}
          trailingIcon="pencil"
          onPress={() => setSheetRequest({ kind: 'poolLength', workout })}
        />
      </WorkoutOverview>
      {workout.durationS > 0 && (
        <LapChartCard
          analysis={analysis}
          unit={poolUnit}
          selectedLap={selectedLap}
          onSelect={setSelectedLapIndex}
          onEdit={openLapMenu}
        />
      )}
      <TurnErrorBanner
        analysis={analysis}
        onReview={(turnError) => setSheetRequest({ kind: 'turnError', workout, turnError })}
      />
      <WorkoutNotices workout={workout} />
      <WorkoutBestsCard workout={workout} />
      {programId !== null && <ProgramCard programId={programId} sets={analysis.sets} />}
    </>
  );

  return (
    <LapTableLayout>
      <SetList
        header={header}
        analysis={analysis}
        unit={poolUnit}
        selectedLap={selectedLap}
        onPressLap={openLapMenu}
      />
      {sheetRequest && <RepairSheet request={sheetRequest} onChange={setSheetRequest} />}
    </LapTableLayout>
  );
}
