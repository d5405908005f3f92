import { greatest } from 'd3-array';

import { calculateCourseDistanceM } from '../domain/courses/distances';
import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT } from '../domain/courses/limits';
import type { Coordinate, Course } from '../domain/entities';
import { listLivePlans } from '../domain/plans';
import type { AccountData } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

import { selectPublishedCourses, selectTransferStatus } from './meter/selectors';

export function selectCourses(data: AccountData): Course[] {
  return listLivePlans(data.courses);
}

/** The course that the active meter navigates, which is the one published last. */
export function selectActiveCourse(data: AccountData): Course | undefined {
  return greatest(selectPublishedCourses(data), (course) => {
    const status = selectTransferStatus(data, 'course', course.id);
    return status.kind === 'not_sent' ? undefined : status.sentAt;
  });
}

export async function saveCourse(
  database: LocalDatabase,
  { id, name, waypoints }: Pick<Course, 'id' | 'name' | 'waypoints'>,
): Promise<void> {
  if (waypoints.length < MIN_WAYPOINT_COUNT || waypoints.length > MAX_WAYPOINT_COUNT) {
    throw new RangeError(
      `waypoints.length must be ${MIN_WAYPOINT_COUNT}..${MAX_WAYPOINT_COUNT}, got ${waypoints.length}`,
    );
  }
  const distanceM = calculateCourseDistanceM(waypoints);
  await database.saveRecord('courses', id, () => ({
    id,
    name,
    waypoints,
    distanceM,
    deleted: false,
  }));
}

/** The coordinates of the last course or open water swim, whichever is later. Empty with neither. */
export async function readRecentCoordinates(database: LocalDatabase): Promise<Coordinate[]> {
  const data = database.cache.getState();
  const [course] = selectCourses(data);
  const summary = data.summaries.find(
    ({ mode, distanceM }) => mode === 'open_water' && distanceM > 0,
  );

  if (!summary) return course?.waypoints ?? [];
  if (course && course.updatedAt > summary.startAt) return course.waypoints;
  const workout = await database.readWorkout(summary.id);
  return workout?.track ?? [];
}
