import type { Coordinate } from '../entities';
import { wrapLongitude } from '../map/longitude';
import { roundHalfUp } from '../rounding';

import { isSameCoordinate } from './content';
import { COORDINATE_FRACTION_DIGITS, MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT } from './limits';

export type WaypointEdit =
  | { kind: 'add'; coordinate: Coordinate }
  | { kind: 'move'; index: number; coordinate: Coordinate }
  | { kind: 'delete'; index: number }
  | { kind: 'reverse' }
  | { kind: 'close_loop' };

export function canAddWaypoint(waypoints: Coordinate[]): boolean {
  return waypoints.length < MAX_WAYPOINT_COUNT;
}

/** True if the last waypoint repeats the first. */
export function isLoop([start, ...otherWaypoints]: Coordinate[]): boolean {
  return isSameCoordinate(start, otherWaypoints.at(-1));
}

export function canCloseLoop(waypoints: Coordinate[]): boolean {
  return waypoints.length >= MIN_WAYPOINT_COUNT && canAddWaypoint(waypoints) && !isLoop(waypoints);
}

/** The index in `waypoints` of `previousWaypoints[previousIndex]`, or -1 if it is not there. */
export function findCurrentIndex(
  waypoints: Coordinate[],
  previousWaypoints: Coordinate[],
  previousIndex: number,
): number {
  const target = previousWaypoints[previousIndex];
  // A loop has the same coordinate at two indexes.
  if (isSameCoordinate(waypoints[previousIndex], target)) return previousIndex;
  return waypoints.findIndex((waypoint) => isSameCoordinate(waypoint, target));
}

/** Never returns more than `MAX_WAYPOINT_COUNT` waypoints. */
export function applyWaypointEdit(waypoints: Coordinate[], edit: WaypointEdit): Coordinate[] {
  switch (edit.kind) {
    case 'add':
      return canAddWaypoint(waypoints)
        ? [...waypoints, normalizeCoordinate(edit.coordinate)]
        : waypoints;
    case 'move':
      return moveWaypoint(waypoints, edit.index, normalizeCoordinate(edit.coordinate));
    case 'delete':
      return waypoints.filter((_, index) => index !== edit.index);
    case 'reverse':
      return [...waypoints].reverse();
    case 'close_loop':
      return canCloseLoop(waypoints) ? [...waypoints, ...waypoints.slice(0, 1)] : waypoints;
  }
}

/** The start and finish of a loop share one marker, so they move together. */
function moveWaypoint(
  waypoints: Coordinate[],
  movedIndex: number,
  destination: Coordinate,
): Coordinate[] {
  const endIndexes = [0, waypoints.length - 1];
  const isLoopEnd = isLoop(waypoints) && endIndexes.includes(movedIndex);
  const movedIndexes = isLoopEnd ? endIndexes : [movedIndex];
  return waypoints.map((waypoint, index) =>
    movedIndexes.includes(index) ? destination : waypoint,
  );
}

function normalizeCoordinate({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: roundHalfUp(lat, COORDINATE_FRACTION_DIGITS),
    lon: roundHalfUp(wrapLongitude(lon), COORDINATE_FRACTION_DIGITS),
  };
}
