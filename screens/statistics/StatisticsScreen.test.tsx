import { screen, userEvent } from '@testing-library/react-native';

import { selectPreviousChartItem } from '../../test/actions/chartActions';
import { buildLap, buildLaps } from '../../test/builders/recordBuilders';
import {
  buildDatedOpenWaterWorkout,
  buildDatedWorkout,
} from '../../test/builders/statisticsBuilders';
import { openTab, pressButton, pressElement, renderSignedInApp } from '../../test/renderApp';

/** The test clock's date, a Friday. */
const TODAY = '2026-09-11';

async function openStatistics(workouts, settings = {}) {
  const app = await renderSignedInApp({ workouts, settings });
  await pressButton('Statistics');
  return app;
}

it('opens from History', async () => {
  await renderSignedInApp({ workouts: [buildDatedWorkout(TODAY)] });
  await openTab('History');

  await pressButton('Statistics');

  expect(screen.getByRole('heading', { name: 'Statistics' })).toBeOnTheScreen();
});

describe('Statistics of a period', () => {
  it('compares this week with the same point of last week', async () => {
    await openStatistics([
      buildDatedWorkout(TODAY, buildLaps(30)),
      buildDatedWorkout('2026-09-04'),
    ]);

    expect(screen.getByText('↑ 50% vs 500 m by this point last week')).toBeOnTheScreen();
  });

  it('compares the first week of a history with nothing', async () => {
    await openStatistics([buildDatedWorkout('2026-09-09')]);

    expect(screen.getByText('Since Sep 9')).toBeOnTheScreen();
  });

  it('leads from a period without swims to the swim before it', async () => {
    await openStatistics([buildDatedWorkout('2026-07-08'), buildDatedWorkout('2026-06-03')]);

    await pressButton('Previous swim: Jul 8');

    expect(screen.getByRole('heading', { name: 'Jul 6 – Jul 12' })).toBeOnTheScreen();
  });

  it('leads from a period before the first swim of a mode to that swim', async () => {
    await openStatistics([buildDatedOpenWaterWorkout(TODAY), buildDatedWorkout('2026-09-04')]);
    await pressButton('Previous period');
    await pressButton('Filter by mode');
    await pressElement('radio', 'Open water');

    await pressButton('First swim: Sep 11');

    expect(screen.getByRole('heading', { name: 'Sep 7 – Sep 13' })).toBeOnTheScreen();
  });

  it('pages back to the previous week', async () => {
    await openStatistics([buildDatedWorkout('2026-09-04')]);

    await pressButton('Previous period');

    expect(
      screen.getByRole('adjustable', { name: 'Distance by day, 500 m in all' }),
    ).toBeOnTheScreen();
  });

  it.each(['Previous period', 'Next period'])(
    'disables "%s" at the end of the history',
    async (name) => {
      await openStatistics([buildDatedWorkout(TODAY)]);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('stays at the same date when the kind of period changes', async () => {
    await openStatistics([buildDatedWorkout('2025-03-03')]);
    await pressElement('radio', 'Year');
    await pressButton('Previous period');

    await pressElement('radio', 'Month');

    expect(screen.getByRole('heading', { name: 'December 2025' })).toBeOnTheScreen();
  });

  it('charts calories with the current weight', async () => {
    await openStatistics([buildDatedWorkout(TODAY)], { weightKg: 60 });

    await pressElement('radio', 'Calories');

    expect(
      screen.getByRole('adjustable', { name: 'Calories by day, 83 kcal in all' }),
    ).toBeOnTheScreen();
  });

  it('narrows to one mode', async () => {
    await openStatistics([buildDatedWorkout(TODAY), buildDatedOpenWaterWorkout('2026-09-09')]);
    await pressButton('Filter by mode');

    await pressElement('radio', 'Open water');

    expect(
      screen.getByRole('adjustable', { name: 'Distance by day, 1.0 km in all' }),
    ).toBeOnTheScreen();
  });

  it('explains a mode without swims', async () => {
    await openStatistics([buildDatedWorkout(TODAY)]);
    await pressButton('Filter by mode');

    await pressElement('radio', 'Open water');

    expect(screen.getByText('No open water swims yet')).toBeOnTheScreen();
  });

  it('leads from a bar to its swims only', async () => {
    await openStatistics([buildDatedWorkout(TODAY), buildDatedWorkout('2025-03-03')]);
    await pressElement('radio', 'All');
    await selectPreviousChartItem(/Distance by year/);

    await pressButton('1 swim');

    expect(screen.getByRole('button', { name: /500 m/ })).toHaveTextContent(/Today/);
  });

  it('leads from a calendar day to its swims', async () => {
    await openStatistics([buildDatedWorkout(TODAY)]);
    await selectPreviousChartItem(/Calendar/);

    await pressButton('1 swim');

    expect(screen.getByRole('heading', { name: 'Fri, Sep 11' })).toBeOnTheScreen();
  });

  it('reads nothing from storage', async () => {
    const { services } = await renderSignedInApp({ workouts: [buildDatedWorkout(TODAY)] });
    const readSpies = ['getItem', 'multiGet'].map((method) =>
      jest.spyOn(services.keyValueStore, method),
    );

    await pressButton('Statistics');

    expect(readSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

describe('Statistics of progress', () => {
  const FASTER_SWIM = buildDatedWorkout(TODAY, buildLaps(4, { durationS: 28.5, strokes: 15 }));
  const SLOWER_SWIM = buildDatedWorkout('2026-09-04', buildLaps(4));

  it('states the change in pace since the first point', async () => {
    await openStatistics([FASTER_SWIM, SLOWER_SWIM]);

    expect(screen.getByText('6.0 s per 100 m faster since Sep 4')).toBeOnTheScreen();
  });

  it('states the change up to the selected point', async () => {
    const middleSwim = buildDatedWorkout('2026-09-08', buildLaps(4, { durationS: 29.5 }));
    await openStatistics([FASTER_SWIM, middleSwim, SLOWER_SWIM]);
    await selectPreviousChartItem(/^Pace/);

    await selectPreviousChartItem(/^Pace/);

    expect(screen.getByText('2.0 s per 100 m faster since Sep 4')).toBeOnTheScreen();
  });

  it('switches the trend to SWOLF', async () => {
    await openStatistics([FASTER_SWIM, SLOWER_SWIM]);

    await pressElement('radio', 'SWOLF');

    expect(screen.getByText('2.5 better since Sep 4')).toBeOnTheScreen();
  });

  it('shows the weekly streak', async () => {
    await openStatistics([FASTER_SWIM, SLOWER_SWIM]);

    expect(screen.getByText('2-week streak')).toBeOnTheScreen();
  });

  it('opens the swim that set a personal best', async () => {
    await openStatistics([FASTER_SWIM, SLOWER_SWIM]);

    await pressButton('1:54.0');

    expect(await screen.findByText(/Friday, Sep 11/)).toBeOnTheScreen();
  });

  it('shows the bests of another pool in its own unit', async () => {
    const yardSwim = buildDatedWorkout('2026-08-03', buildLaps(4, { durationS: 25 }), {
      poolUnit: 'yd',
    });
    await openStatistics([FASTER_SWIM, SLOWER_SWIM, yardSwim]);
    await userEvent.press(screen.getAllByRole('button', { name: 'Free · 25 m' })[0]);

    await pressElement('radio', '25 yd');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: '100 yd' })).toHaveTextContent(/1:40\.0/);
  });

  it('shows critical swim speed from a 200 and a 400', async () => {
    await openStatistics([
      buildDatedWorkout(TODAY, [buildLap({ lengths: 8, durationS: 188.6 })]),
      buildDatedWorkout('2026-09-04', [buildLap({ lengths: 16, durationS: 394 })]),
    ]);

    expect(screen.getByText(/1:42\.7\s\/100 m/)).toBeOnTheScreen();
  });
});
