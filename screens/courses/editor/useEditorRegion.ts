import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import type { Coordinate } from '../../../domain/entities';
import { fitRegion, type Region } from '../../../domain/map/region';
import { readRecentCoordinates } from '../../../stores/courses';

/** Leaves a margin for the map's buttons and for further waypoints. */
const FIT_OPTIONS = { scale: 2, minSpanM: 600 };

export interface EditorRegion {
  region: Region | null;
  showCoordinates: (coordinates: Coordinate[]) => void;
}

/** Opens at `initialWaypoints`, or for a new course at the last course or open water swim. */
export function useEditorRegion(initialWaypoints: Coordinate[]): EditorRegion {
  const { database } = useAccount();
  const { crashReporter } = useServices();
  const [region, setRegion] = useState(() => fitRegion(initialWaypoints, FIT_OPTIONS));
  const showCoordinates = useCallback(
    (coordinates: Coordinate[]) => setRegion(fitRegion(coordinates, FIT_OPTIONS)),
    [],
  );

  useEffect(() => {
    if (!region) readRecentCoordinates(database).then(showCoordinates, crashReporter.recordError);
  }, [crashReporter, database, region, showCoordinates]);

  return { region, showCoordinates };
}
