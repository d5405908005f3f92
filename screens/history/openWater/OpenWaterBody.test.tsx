import { screen } from '@testing-library/react-native';

import { getMapProps } from '../../../test/actions/mapActions';
import { renderWorkoutDetail } from '../../../test/actions/workoutActions';
import { buildCourse } from '../../../test/builders/recordBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../../../test/builders/workoutBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { pressElement } from '../../../test/renderApp';

/** 480 m due north from (45, 7), at 1 m/s. */
const WORKOUT = buildWorkoutFromFixes(buildFixes(480));
const COURSE_WORKOUT = { ...WORKOUT, courseId: 'course-1' };

const listSplitRows = () => screen.getAllByRole('checkbox', { name: /^Split/ });
const findLine = (id: string) => getMapProps().lines.find((line) => line.id === id);

describe('splits', () => {
  it('lists the time and pace of each 250 m', async () => {
    await renderWorkoutDetail(WORKOUT);

    await pressElement('radio', '250 m');

    expect(listSplitRows().map(({ props }) => props.accessibilityLabel)).toEqual([
      'Split 1, to 250 m: 4:10, pace 1:40.0 per 100 m',
      'Split 2, to 480 m: 3:50, pace 1:40.0 per 100 m',
    ]);
  });

  it('follows imperial units', async () => {
    await renderWorkoutDetail(WORKOUT, { settings: { units: 'imperial' } });

    await pressElement('radio', '500 yd');

    expect(listSplitRows()[0]).toHaveAccessibleName(
      'Split 1, to 500 yd: 7:37, pace 1:31.4 per 100 yd',
    );
  });

  it('highlights the stretch of a pressed split', async () => {
    await renderWorkoutDetail(WORKOUT);

    await pressElement('checkbox', /^Split 2,/);

    const { coordinates } = findLine('selection');
    expect(coordinates[0].lat).toBeCloseTo(45.0009, 4);
    expect(coordinates.at(-1).lat).toBeCloseTo(45.0018, 4);
  });

  it('clears the highlight when the split distance changes', async () => {
    await renderWorkoutDetail(WORKOUT);
    await pressElement('checkbox', /^Split 2,/);

    await pressElement('radio', '250 m');

    expect(findLine('selection')).toBeUndefined();
  });
});

describe('map', () => {
  it('marks the start, the finish and the splits', async () => {
    await renderWorkoutDetail(WORKOUT);

    await pressElement('radio', '250 m');

    expect(getMapProps().markers.map(({ label }) => label)).toEqual([
      'Start',
      'Finish',
      'End of split 1',
    ]);
  });

  it('is an outline on a phone without a map', async () => {
    await renderWorkoutDetail(WORKOUT, { services: createTestServices({ MapView: null }) });

    expect(screen.getByRole('img', { name: 'Map of your swim' })).toBeOnTheScreen();
  });

  it.each([0, 1])('is replaced by an explanation with %d GPS fixes', async (fixCount) => {
    const fixes = buildFixes(1).slice(0, fixCount);

    await renderWorkoutDetail(buildWorkoutFromFixes(fixes, { durationS: 600 }));

    expect(screen.getByText('No GPS track')).toBeOnTheScreen();
    expect(screen.queryByText('Splits')).not.toBeOnTheScreen();
  });
});

it('shows no distance of 0 m without a GPS track', async () => {
  await renderWorkoutDetail(buildWorkoutFromFixes([], { durationS: 600 }));

  expect(screen.queryByText('0 m')).not.toBeOnTheScreen();
});

describe('a 12-hour swim', () => {
  const workout = buildWorkoutFromFixes(buildFixes(43_200));

  it('mounts only the first 10 of its 87 splits', async () => {
    await renderWorkoutDetail(workout);

    expect(listSplitRows()).toHaveLength(10);
  });

  it('zooms to a pressed split', async () => {
    await renderWorkoutDetail(workout);

    await pressElement('checkbox', /^Split 1,/);

    expect(getMapProps().region.center.lat).toBeCloseTo(45.00225, 4);
  });
});

describe('a followed course', () => {
  it('is drawn under the track', async () => {
    await renderWorkoutDetail(COURSE_WORKOUT, { courses: [buildCourse()] });

    expect(getMapProps().lines.map(({ id }) => id)).toEqual(['course', 'track-casing', 'track']);
  });

  it.each([false, true])(
    'is compared with the distance swum when deleted is %s',
    async (deleted) => {
      await renderWorkoutDetail(COURSE_WORKOUT, { courses: [buildCourse({ deleted })] });

      expect(screen.getByText('445 m')).toBeOnTheScreen();
      expect(screen.getByText('+35 m')).toBeOnTheScreen();
    },
  );

  it('has a note when it was edited after the swim', async () => {
    const course = buildCourse({ updatedAt: '2026-09-11T11:00:00.000Z' });

    await renderWorkoutDetail(COURSE_WORKOUT, { courses: [course] });

    expect(screen.getByText(/edited after this swim/)).toBeOnTheScreen();
  });

  it('has no note when it was edited before the swim ended', async () => {
    const updatedAt = new Date(Date.parse(WORKOUT.startAt) + 60_000).toISOString();

    await renderWorkoutDetail(COURSE_WORKOUT, { courses: [buildCourse({ updatedAt })] });

    expect(screen.queryByText(/edited after this swim/)).not.toBeOnTheScreen();
  });
});
