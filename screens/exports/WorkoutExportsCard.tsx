import type { ReactNode } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { useAccountData } from '../../context/AccountContext';
import type { Workout } from '../../domain/entities';
import { listPlatforms } from '../../domain/exports/exportState';

import { WorkoutExportRow } from './WorkoutExportRow';

/** A row for each platform that is linked or already has the workout. */
export function WorkoutExportsCard({ workout }: { workout: Workout }): ReactNode {
  const links = useAccountData(({ pullState }) => pullState.exportLinks);
  const platforms = listPlatforms(links, Object.keys(workout.exports));
  if (platforms.length === 0) return null;

  return (
    <RowGroup>
      {platforms.map((platform) => (
        <WorkoutExportRow key={platform} workout={workout} platform={platform} />
      ))}
    </RowGroup>
  );
}
