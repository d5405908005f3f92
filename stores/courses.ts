import type { CourseContent } from '../domain/courses/content';
import { calculateCourseDistanceM } from '../domain/courses/distances';
import { MAX_WAYPOINT_COUNT, MIN_WAYPOINT_COUNT } from '../domain/courses/limits';
import type { Coordinate, Course } from '../domain/entities';
import { listLivePlans } from '../domain/plans';
import type { AccountData } from '../services/storage/AccountData';
import type { LocalDatabase } from '../services/storage/LocalDatabase';

export function selectCourses(data: AccountData): Course[] {
  return listLivePlans(data.courses);
}

export async function saveCourse(
  database: LocalDatabase,
  id: string,
  { name, waypoints }: CourseContent,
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
