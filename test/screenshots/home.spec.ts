import { generateDemoWorkouts } from '../../dev/demo/demoAccount';
import { buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

test('Home on first run', async ({ account, captureScreen, page, t }) => {
  await account.openApp(page);

  await page.getByText(t('home.steps.swim.title')).waitFor();
  await captureScreen('home-first-run');

  await account.pushSettings({ homeChart: true });
  await account.pushRecords({ workouts: generateDemoWorkouts(1).slice(-1) });
  await page.getByText(t('home.lastSwim')).waitFor();
  await captureScreen('home-first-week');
});

test('Home after a pool swim', async ({ account, captureScreen, page, t }) => {
  const workouts = generateDemoWorkouts(3).filter(({ mode }) => mode === 'pool');
  await account.pushRecords({ workouts });
  await account.pushSettings({ weeklyGoalM: 1000 });
  await account.openApp(page);
  await page.getByText(t('home.lastSwim')).waitFor();
  await captureScreen('home-no-meter');

  await page.evaluate(() => meterLink.meters[0].setState({ workouts: [] }));
  await account.pushSettings({ homeChart: true, weeklyGoalM: 12_000 });
  await account.pushRecords({ meters: [buildMeter()] });
  await page.getByText(`${t('meter.status.connected')} ·`).waitFor();
  await captureScreen('home-pool');
});

test('Home after an open water swim', async ({ account, captureScreen, page, t }) => {
  const workouts = generateDemoWorkouts(12).filter(({ mode }) => mode === 'open_water');
  await account.pushRecords({ meters: [buildMeter()], workouts: workouts.slice(-1) });
  await account.openApp(page);

  await page.getByText(t('meter.newSwims', { count: 3 })).waitFor();
  await captureScreen('home-open-water');
});

test('the error screen after a failed launch', async ({ account, captureScreen, page }) => {
  await account.openApp(page);
  await page.evaluate(() => localStorage.setItem('session', 'malformed JSON'));

  await page.reload();

  // The account's language is unknown until its session has been read.
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('home-error');
});
