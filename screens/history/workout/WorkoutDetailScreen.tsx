import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { StackHeader } from '../../../components/StackHeader';
import { useWorkout } from '../../../context/useWorkout';
import { isPoolWorkout, type Workout } from '../../../domain/entities';
import type { ScreenProps } from '../../../navigation/routes';
import { ShareWorkoutButton } from '../../exports/ShareWorkoutButton';
import { OpenWaterBody } from '../openWater/OpenWaterBody';
import { PoolBody } from '../pool/PoolBody';

import { WorkoutMenu } from './WorkoutMenu';

const SKELETON_HEIGHTS = [72, 96, 240, 200];

export function WorkoutDetailScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutDetail'>): ReactNode {
  const { t } = useTranslation();
  const result = useWorkout(route.params.workoutId);
  if (result.kind === 'loaded') {
    return <LoadedWorkout key={result.workout.id} workout={result.workout} />;
  }

  return (
    <Screen header={<StackHeader title={t('workout.titles.unknown')} />}>
      {result.kind === 'loading' && <Skeleton heights={SKELETON_HEIGHTS} />}
      {result.kind === 'deleted' && (
        <EmptyState
          icon="trash-outline"
          title={t('workout.deleted.title')}
          message={t('workout.deleted.message')}
          action={{ label: t('workout.deleted.action'), onPress: navigation.goBack }}
        />
      )}
      {result.kind === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title={t('workout.loadFailed.title')}
          message={t('workout.loadFailed.message')}
          action={{ label: t('common.retry'), onPress: result.retryLoad }}
        />
      )}
    </Screen>
  );
}

function LoadedWorkout({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const header = (
    <StackHeader title={t(`workout.titles.${workout.mode}`)}>
      <ShareWorkoutButton workout={workout} />
      <WorkoutMenu workout={workout} />
    </StackHeader>
  );

  return (
    <Screen isScrollable={false} header={header}>
      {isPoolWorkout(workout) ? (
        <PoolBody workout={workout} />
      ) : (
        <OpenWaterBody workout={workout} />
      )}
    </Screen>
  );
}
