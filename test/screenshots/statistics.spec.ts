import { generateDemoWorkouts } from '../../dev/demo/demoAccount';
import { buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

async function openStatistics(page, t) {
  await page.getByRole('button', { name: t('common.statistics') }).click();
  await page.getByRole('heading', { name: t('common.statistics') }).waitFor();
}

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function scrollToCard(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '20px';
    heading.scrollIntoView();
  });
}

/** `xFraction` and `yFraction` run from 0 to 1 across the chart. */
async function tapChart(page, chartIndex, xFraction, yFraction = 0.5) {
  const chart = page.getByRole('slider').nth(chartIndex);
  const { width, height } = await chart.boundingBox();
  await chart.click({ position: { x: width * xFraction, y: height * yFraction } });
}

test('Statistics by period', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: generateDemoWorkouts() });
  await account.openApp(page);

  await openStatistics(page, t);
  await captureScreen('statistics-week');
  await selectOption(page, t('statistics.period.year'));
  await page.getByRole('button', { name: t('statistics.period.previous') }).click();
  await captureScreen('statistics-year');
  await page.getByText(t('common.styles.mixed')).last().scrollIntoViewIfNeeded();
  await captureScreen('statistics-styles');
  await selectOption(page, t('statistics.period.month'));
  await selectOption(page, t('common.figures.time'));
  await captureScreen('statistics-month-time');
  await tapChart(page, 0, 0.45);
  await captureScreen('statistics-selected-bar');
  await page
    .getByRole('button', {
      name: new RegExp(t('statistics.swimCount', { count: 2 }).replace('2', '')),
    })
    .click();
  await captureScreen('statistics-period-swims');
});

test('Statistics of progress', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: generateDemoWorkouts() });
  await account.openApp(page);

  await openStatistics(page, t);
  await selectOption(page, t('statistics.period.year'));
  await scrollToCard(page, t('common.figures.pace'));
  await captureScreen('statistics-pace');
  await selectOption(page, t('common.figures.swolf'));
  await tapChart(page, 1, 0.4);
  await tapChart(page, 2, 0.5, 0.3);
  await captureScreen('statistics-swolf-selected');
  await scrollToCard(page, t('statistics.bests.title'));
  await captureScreen('statistics-bests');
  await scrollToCard(page, t('statistics.criticalSpeed.title'));
  await captureScreen('statistics-critical-speed');
  await page
    .getByRole('button', { name: `${t('common.stylesShort.free')} · ` })
    .last()
    .click();
  await page.getByText(t('statistics.category.subtitle')).waitFor();
  await captureScreen('statistics-category-sheet');
});

test('Statistics of open water', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: generateDemoWorkouts() });
  await account.openApp(page);

  await openStatistics(page, t);
  await page.getByRole('button', { name: t('history.filter') }).click();
  await page.getByRole('heading', { name: t('history.filter') }).waitFor();
  await captureScreen('statistics-filter-sheet');
  await selectOption(page, t('common.modes.open_water'));
  await captureScreen('statistics-open-water-week');
  await selectOption(page, t('statistics.period.all'));
  await scrollToCard(page, t('common.figures.pace'));
  await captureScreen('statistics-open-water-pace');
});

for (const [name, generateWorkouts] of [
  ['one-swim', () => generateDemoWorkouts(1).slice(-1)],
  ['ten-years', () => generateDemoWorkouts(120)],
]) {
  test(`Statistics of ${name}`, async ({ account, captureScreen, page, t }) => {
    await account.pushRecords({ workouts: generateWorkouts() });
    await account.pushSettings({ homeChart: true });
    await account.openApp(page);

    await tapChart(page, 0, 0.95);
    await captureScreen(`statistics-${name}-home`);
    await openStatistics(page, t);
    await selectOption(page, t('statistics.period.all'));
    await selectOption(page, t('common.figures.calories'));
    await captureScreen(`statistics-${name}`);
    await scrollToCard(page, t('common.figures.pace'));
    await captureScreen(`statistics-${name}-pace`);
  });
}

test('Statistics without swims', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.pushSettings({ homeChart: true });
  await account.openApp(page);

  await page.getByRole('slider').scrollIntoViewIfNeeded();
  await captureScreen('statistics-empty-home');
  await openStatistics(page, t);
  await captureScreen('statistics-empty');
});
