import { FakeMeter } from '../../dev/meter/FakeMeter';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import type { Services } from '../../services/Services';
import { buildCourse, buildMeter, SERIAL } from '../builders/recordBuilders';
import { createTestServices } from '../createTestServices';
import { openTab, pressButton, renderSignedInApp } from '../renderApp';

type Records = Parameters<typeof renderSignedInApp>[0];

/** Opens Courses. By default the account has "North buoys", and its meter is in range. */
export async function renderCourses(
  records: Records = {},
  serviceOverrides: Partial<Services> = {},
) {
  const meter = new FakeMeter({ serial: SERIAL, model: records.meters?.[0]?.model });
  const services = createTestServices({
    meterLink: new FakeMeterLink([meter]),
    ...serviceOverrides,
  });
  const app = await renderSignedInApp({
    services,
    meters: [buildMeter()],
    courses: [buildCourse()],
    ...records,
  });
  await openTab('Courses');
  return { ...app, meter };
}

/** Opens "North buoys" in the editor. */
export async function renderCourseEditor(records?: Records, serviceOverrides?: Partial<Services>) {
  const app = await renderCourses(records, serviceOverrides);
  await pressButton(/^North buoys/);
  return app;
}

export async function chooseCourseAction(actionLabel: string) {
  await pressButton('Options for North buoys');
  await pressButton(new RegExp(actionLabel));
}
