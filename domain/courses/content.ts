import type { Coordinate, Course } from '../entities';

/** The fields of a course that the user edits. */
export type CourseContent = Pick<Course, 'name' | 'waypoints'>;

/** False if either is missing. */
export function isSameCoordinate(first?: Coordinate, second?: Coordinate): boolean {
  return first !== undefined && first.lat === second?.lat && first.lon === second.lon;
}

export function isSameCourseContent(first: CourseContent, second: CourseContent): boolean {
  return (
    first.name === second.name &&
    first.waypoints.length === second.waypoints.length &&
    first.waypoints.every((waypoint, index) => isSameCoordinate(waypoint, second.waypoints[index]))
  );
}
