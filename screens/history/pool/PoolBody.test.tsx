import { screen } from '@testing-library/react-native';

import { selectPreviousChartItem } from '../../../test/actions/chartActions';
import { renderWorkoutDetail } from '../../../test/actions/workoutActions';
import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildProgram,
  buildRest,
  buildSet,
} from '../../../test/builders/recordBuilders';
import { buildWorkoutFromLaps } from '../../../test/builders/workoutBuilders';
import { pressButton, pressElement } from '../../../test/renderApp';

const TWO_LAP_WORKOUT = buildWorkoutFromLaps([buildLap(), buildLap({ durationS: 32 })]);

function listLapRows() {
  return screen.queryAllByRole('button', { name: /^Lap \d+,/ });
}

function selectLastLap() {
  return selectPreviousChartItem(/^Pace of each lap/);
}

function buildProgramWorkout(targetPaceS100) {
  return buildPoolWorkout({
    programId: 'program-1',
    segments: [buildSet(buildLaps(2), { targetPaceS100 })],
  });
}

it('shows a yard pool in yards to a metric user', async () => {
  await renderWorkoutDetail(
    buildPoolWorkout({ poolUnit: 'yd', segments: [buildSet(buildLaps(40))] }),
  );

  expect(screen.getByText('1,000 yd')).toBeOnTheScreen();
  expect(screen.getByText('25 yd pool')).toBeOnTheScreen();
});

it('shows the time, pace and following rest of a set', async () => {
  await renderWorkoutDetail(
    buildPoolWorkout({ segments: [buildSet(buildLaps(2)), buildRest(45)] }),
  );

  expect(screen.getByText('1:00.0 · 2:00.0 /100 m · then 0:45 rest')).toBeOnTheScreen();
});

it('shows no pace or SWOLF for a lap of 0 s', async () => {
  await renderWorkoutDetail(
    buildWorkoutFromLaps([buildLap({ durationS: 27 }), buildLap({ durationS: 0 })]),
  );

  expect(listLapRows()[1]).toHaveAccessibleName(/time 0.0, pace –, strokes 16, SWOLF –/);
});

it('mounts only some of 400 laps', async () => {
  await renderWorkoutDetail(buildWorkoutFromLaps(buildLaps(400)));

  expect(listLapRows().length).toBeLessThan(100);
});

it('hides the laps of a collapsed set', async () => {
  await renderWorkoutDetail(TWO_LAP_WORKOUT);

  await pressButton(/^Set 1/);

  expect(listLapRows()).toEqual([]);
});

describe('the lap chart', () => {
  it('switches to SWOLF', async () => {
    await renderWorkoutDetail(TWO_LAP_WORKOUT);

    await pressElement('radio', 'SWOLF');

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(/from SWOLF 46 to SWOLF 48/);
  });

  it('steps from the selected lap to the previous one', async () => {
    await renderWorkoutDetail(TWO_LAP_WORKOUT);
    await selectLastLap();

    await pressButton('Previous lap');

    expect(screen.getByText('Lap 1 · 25 m · 30.0')).toBeOnTheScreen();
  });

  it('opens the menu of the selected lap', async () => {
    await renderWorkoutDetail(TWO_LAP_WORKOUT);
    await selectLastLap();

    await pressButton('Edit lap 2');

    expect(screen.getByRole('heading', { name: 'Lap 2' })).toBeOnTheScreen();
  });
});

describe('a workout that followed a program', () => {
  it('shows the name of the program', async () => {
    await renderWorkoutDetail(buildProgramWorkout(null), { programs: [buildProgram()] });

    expect(screen.getByText('Threshold 100s')).toBeOnTheScreen();
  });

  it.each([
    [121.5, 'Target 2:01.5 · 1.5 s faster'],
    [120, 'Target 2:00.0 · spot on'],
    [115, 'Target 1:55.0 · 5.0 s slower'],
  ])('compares a set at 120 s with a target of %d s', async (targetPaceS100, expected) => {
    await renderWorkoutDetail(buildProgramWorkout(targetPaceS100));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
