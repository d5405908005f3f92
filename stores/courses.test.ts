import { buildWaypoints } from '../test/builders/courseBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../test/builders/workoutBuilders';
import { createTestDependencies } from '../test/createTestDependencies';

import { readRecentCoordinates, saveCourse, selectCourses } from './courses';
import { deletePlan } from './plans';

const COURSE = {
  name: 'Harbour',
  waypoints: [
    { lat: 10, lon: 20 },
    { lat: 10.001, lon: 20 },
  ],
};
/** Starts at latitude 45 on 2026-09-11, 07:05 UTC. */
const WORKOUT = buildWorkoutFromFixes(buildFixes(100));

describe('saveCourse', () => {
  it('stores the haversine distance', async () => {
    const { database } = await createTestDependencies();

    await saveCourse(database, 'course-1', COURSE);

    expect(database.cache.getState().courses['course-1'].distanceM).toBeCloseTo(111.2, 1);
  });

  it.each([1, 21])('rejects %d waypoints', async (waypointCount) => {
    const { database } = await createTestDependencies();

    const result = saveCourse(database, 'course-1', {
      ...COURSE,
      waypoints: buildWaypoints(waypointCount),
    });

    await expect(result).rejects.toThrow(`waypoints.length must be 2..20, got ${waypointCount}`);
  });
});

describe('selectCourses', () => {
  it('lists the course edited last first', async () => {
    const { database, services } = await createTestDependencies();
    await saveCourse(database, 'course-1', COURSE);
    services.clock.nowMs += 1000;

    await saveCourse(database, 'course-2', COURSE);

    expect(selectCourses(database.cache.getState())).toMatchObject([
      { id: 'course-2' },
      { id: 'course-1' },
    ]);
  });

  it('omits a deleted course', async () => {
    const { database } = await createTestDependencies();
    await saveCourse(database, 'course-1', COURSE);

    await deletePlan(database, 'courses', 'course-1');

    expect(selectCourses(database.cache.getState())).toEqual([]);
  });
});

describe('readRecentCoordinates', () => {
  it('is empty without a course or a swim', async () => {
    const { database } = await createTestDependencies();

    expect(await readRecentCoordinates(database)).toEqual([]);
  });

  it.each([
    ['a course that is later than the swim', '2026-09-12', WORKOUT, 10],
    ['a swim that is later than the course', '2026-09-10', WORKOUT, 45],
    [
      'the course when the later swim has no track',
      '2026-09-10',
      buildWorkoutFromFixes([], { durationS: 60 }),
      10,
    ],
  ])('reads %s', async (_description, courseDate, workout, expectedLat) => {
    const { database, services } = await createTestDependencies();
    services.clock.nowMs = Date.parse(courseDate);
    await saveCourse(database, 'course-1', COURSE);
    await database.insertWorkout(workout);

    const [start] = await readRecentCoordinates(database);

    expect(start.lat).toBeCloseTo(expectedLat);
  });
});
