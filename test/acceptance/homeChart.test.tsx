import { screen } from '@testing-library/react-native';

import { selectPreviousChartItem } from '../actions/chartActions';
import { buildPoolWorkout } from '../builders/recordBuilders';
import { openTab, pressButton, pressElement, renderSignedInApp } from '../renderApp';

const CHART_NAME = '500 m since your first swim';

function renderHome({ homeChart }) {
  return renderSignedInApp({ workouts: [buildPoolWorkout()], settings: { homeChart } });
}

it('shows no chart on Home while the setting is off', async () => {
  await renderHome({ homeChart: false });

  expect(screen.queryByRole('adjustable', { name: CHART_NAME })).not.toBeOnTheScreen();
});

it('shows the weekly distance chart on Home once the setting is turned on', async () => {
  await renderHome({ homeChart: false });
  await openTab('Settings');

  await pressElement('switch', 'Chart on Home');
  await openTab('Home');

  expect(screen.getByRole('adjustable', { name: CHART_NAME })).toBeOnTheScreen();
});

it("leads from a bar of the chart to that week's swims", async () => {
  await renderHome({ homeChart: true });
  await selectPreviousChartItem(CHART_NAME);

  await pressButton('1 swim');

  expect(screen.getByRole('heading', { name: 'Sep 7 – Sep 13' })).toBeOnTheScreen();
});
