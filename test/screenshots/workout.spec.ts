import { expect } from '@playwright/test';

import { generatePoolSwim } from '../../dev/demo/poolSwim';
import type { Workout } from '../../domain/entities';
import { createWorkoutTombstone } from '../../domain/workouts/tombstone';
import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildProgram,
  buildRest,
  buildSet,
  START_TS,
} from '../builders/recordBuilders';
import { buildWorkoutFromLaps } from '../builders/workoutBuilders';

import { test as screenshotTest } from './fixtures';

const WORKOUT = buildPoolWorkout(
  generatePoolSwim({ seed: 6, startTs: START_TS, turnError: 'missed_turn' }),
);

const test = screenshotTest.extend<{
  openWorkout: (workout: Workout) => Promise<void>;
  clickButton: (name: string) => Promise<void>;
}>({
  clickButton: ({ page }, provideFixture) =>
    provideFixture((name) => page.getByRole('button', { name }).last().click()),

  openWorkout: ({ account, page, t, clickButton }, provideFixture) =>
    provideFixture(async (workout) => {
      await account.pushRecords({ workouts: [workout] });
      await account.openApp(page);
      await clickButton(t('home.lastSwim'));
      await expect(page.getByRole('heading', { name: t('workout.titles.pool') })).toBeVisible();
    }),
});

test('pool workout', async ({ account, page, t, openWorkout, clickButton, captureScreen }) => {
  await account.pushSettings({ weightKg: 68 });
  await openWorkout(WORKOUT);
  await captureScreen('workout-pool');

  await page.getByRole('radio', { name: t('common.figures.strokes') }).click();
  await captureScreen('workout-strokes');

  await page.getByRole('radio', { name: t('common.figures.swolf') }).click();
  await page.getByRole('slider').click();
  await expect(page.getByRole('button', { name: t('workout.lap.next') })).toBeVisible();
  await captureScreen('workout-selected-lap');

  await page
    .getByText(t('workout.sets.hideLaps'))
    .evaluate((element) => element.parentElement?.scrollIntoView());
  await captureScreen('workout-laps');

  await clickButton(t('workout.sets.hideLaps'));
  await captureScreen('workout-sets');

  await page.getByRole('button', { expanded: false }).first().click();
  await captureScreen('workout-personal-bests');
});

test('suggested fix', async ({ page, t, openWorkout, clickButton, captureScreen }) => {
  await openWorkout(WORKOUT);
  await clickButton(t('workout.turnErrors.missed_turn.mark'));
  await captureScreen('workout-lap-menu');

  await clickButton(t('workout.turnErrors.action'));
  await captureScreen('workout-fix-preview');

  await clickButton(t('workout.turnErrors.apply'));
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await captureScreen('workout-fix-applied');

  await clickButton(t('common.moreOptions'));
  await captureScreen('workout-menu');

  await clickButton(t('workout.restore.action'));
  await captureScreen('workout-restore');
});

test('false turn', async ({ page, t, openWorkout, clickButton, captureScreen }) => {
  const halfLengths = buildLaps(2, { durationS: 15, strokes: 8 });
  await openWorkout(buildWorkoutFromLaps([...buildLaps(3), ...halfLengths, ...buildLaps(4)]));
  await clickButton(t('workout.turnErrors.review'));
  await captureScreen('workout-false-turn');

  await clickButton(t('common.close'));
  await clickButton(t('common.moreOptions'));
  await clickButton(t('workout.style.action'));
  await page.getByRole('radio', { name: t('common.styles.fly') }).click();
  await captureScreen('workout-style');
});

test('unreadable workout', async ({ account, page, t, clickButton, captureScreen }) => {
  await account.pushRecords({ workouts: [WORKOUT] });
  await account.openApp(page);
  await page.getByRole('button', { name: t('home.lastSwim') }).waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('disk I/O error');
    };
  });
  await clickButton(t('home.lastSwim'));
  await page.getByText(t('workout.loadFailed.title')).waitFor();
  await captureScreen('workout-load-failed');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  // A request that never succeeds or fails.
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => ({});
  });
  await clickButton(t('home.lastSwim'));
  await page.getByRole('progressbar').waitFor();
  await captureScreen('workout-loading');
});

test('lap edits', async ({ page, t, openWorkout, clickButton, captureScreen }) => {
  await openWorkout(
    buildWorkoutFromLaps(buildLaps(2, { durationS: 98.6, strokes: 67, lengths: 4 })),
  );

  for (const edit of ['merge', 'style', 'split', 'lengths'] as const) {
    await clickButton(t('workout.lap.title', { number: 1 }));
    await clickButton(t(`workout.${edit}.action`));
    if (edit === 'split' || edit === 'lengths') {
      await clickButton(t('common.increase', { label: '' }));
    }
    await captureScreen(`workout-edit-${edit}`);
    await clickButton(t('common.close'));
  }
});

test('pool length', async ({ page, t, openWorkout, captureScreen }) => {
  await openWorkout(WORKOUT);
  await page
    .getByRole('button', { name: t('common.poolName', { length: '25 m' }), exact: true })
    .click();
  await page.getByRole('radio', { name: '50' }).click();
  await captureScreen('workout-pool-length');

  await page.getByRole('radio', { name: t('common.poolLength.other') }).click();
  await page.getByLabel(t('common.poolLength.custom')).fill('5');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('workout-pool-length-invalid');
});

test('program targets', async ({ account, page, openWorkout, captureScreen }) => {
  const segments = [46.9, 47.5, 48.6].flatMap((durationS) => [
    buildRest(20),
    buildSet(buildLaps(2, { style: 'fly', durationS, strokes: 24, lengths: 2 }), {
      targetPaceS100: 95,
    }),
  ]);
  await account.pushRecords({ programs: [buildProgram()] });
  await openWorkout(buildPoolWorkout({ programId: 'program-1', segments }));

  await page
    .getByText('Threshold 100s')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('workout-program');
});

test('400 laps', async ({ openWorkout, captureScreen }) => {
  const laps = Array.from({ length: 400 }, (_, index) =>
    buildLap({ durationS: 24 + index / 200 + Math.sin(index / 3) / 3 }),
  );

  await openWorkout(buildPoolWorkout({ poolUnit: 'yd', segments: [buildSet(laps)] }));
  await captureScreen('workout-400-laps');
});

test('empty and deleted workout', async ({
  account,
  page,
  t,
  openWorkout,
  clickButton,
  captureScreen,
}) => {
  const workout = buildPoolWorkout({ segments: [] });
  await openWorkout(workout);
  await captureScreen('workout-no-laps');

  await clickButton(t('common.moreOptions'));
  await clickButton(t('workout.delete.action'));
  await captureScreen('workout-delete');

  await account.pushRecords({ workouts: [createWorkoutTombstone(workout)] });
  await expect(page.getByText(t('workout.deleted.title'))).toBeVisible();
  await captureScreen('workout-deleted');
});
