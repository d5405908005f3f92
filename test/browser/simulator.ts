import type { Page } from '@playwright/test';

import type { FakeMeterState } from '../../dev/meter/FakeMeter';
import type { FakeLinkState } from '../../dev/meter/FakeMeterLink';

export function setLinkState(page: Page, changes: Partial<FakeLinkState>) {
  return page.evaluate((state) => meterLink.setState(state), changes);
}

/** Applies `changes` to both of the preview's meters. */
export function setMeterState(page: Page, changes: Partial<FakeMeterState>) {
  return page.evaluate(
    (state) => meterLink.meters.forEach((meter) => meter.setState(state)),
    changes,
  );
}

/** Makes the open water swim of the full model unreadable. */
export function corruptOpenWaterSwim(page: Page) {
  return page.evaluate(() => {
    const [meter] = meterLink.meters;
    const workouts = meter.state.workouts.map((workout) =>
      workout.mode === 'open_water' ? { ...workout, defect: 'corrupt' as const } : workout,
    );
    meter.setState({ workouts });
  });
}
