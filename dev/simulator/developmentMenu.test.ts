import { TestClock } from '../../test/createTestServices';

import { createDemoMeterLink } from './createDemoMeterLink';
import { createMenuItems } from './developmentMenu';

function createMenu() {
  const clock = new TestClock();
  const link = createDemoMeterLink(clock);
  const items = createMenuItems(link, clock);
  return {
    link,
    selectItem: (name: string) => items.find((item) => item.name === name).callback(),
    getWorkoutCounts: () => link.meters.map(({ state }) => state.workouts.length),
  };
}

it('records an open water swim on the full model only', () => {
  const { selectItem, getWorkoutCounts } = createMenu();

  selectItem('Meter: Record an open water swim');

  expect(getWorkoutCounts()).toEqual([4, 3]);
});

it('restores the demo workouts of a cleared meter', () => {
  const { link, selectItem, getWorkoutCounts } = createMenu();
  link.meters[0].receiveCommand({ cmd: 'clear' });

  selectItem('Meter: Reset to the demo swims');

  expect(getWorkoutCounts()).toEqual([3, 3]);
});
