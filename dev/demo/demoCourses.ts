import { calculateCourseDistanceM } from '../../domain/courses/distances';
import type { Coordinate, Course } from '../../domain/entities';

import { DEMO_UPDATED_AT } from './demoTimestamp';

/** In the north basin of Lake Annecy, France. */
export const LAKE_START: Coordinate = { lat: 45.9015, lon: 6.149 };

/** The course that some of the demo's lake swims follow. */
export const FOLLOWED_DEMO_COURSE = createCourse('demo-course-bay-loop', 'Bay loop', [
  LAKE_START,
  { lat: 45.8992, lon: 6.1535 },
  { lat: 45.8948, lon: 6.1528 },
  { lat: 45.8966, lon: 6.1458 },
  LAKE_START,
]);

export const DEMO_COURSES = [
  FOLLOWED_DEMO_COURSE,
  createCourse('demo-course-north-buoys', 'North buoys', [
    { lat: 45.8968, lon: 6.1462 },
    { lat: 45.9006, lon: 6.1485 },
    { lat: 45.8999, lon: 6.1523 },
    { lat: 45.8962, lon: 6.1517 },
  ]),
  createCourse('demo-course-sighting', 'Sighting zigzag', [
    LAKE_START,
    { lat: 45.9006, lon: 6.1524 },
    { lat: 45.8993, lon: 6.1487 },
    { lat: 45.8982, lon: 6.1527 },
    { lat: 45.8969, lon: 6.1489 },
    { lat: 45.8959, lon: 6.1531 },
  ]),
];

function createCourse(id: string, name: string, waypoints: Coordinate[]): Course {
  const distanceM = calculateCourseDistanceM(waypoints);
  return { id, name, waypoints, distanceM, deleted: false, updatedAt: DEMO_UPDATED_AT };
}
