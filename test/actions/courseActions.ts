import type { Services } from '../../services/Services';
import { buildCourse } from '../builders/recordBuilders';
import { pressButton } from '../renderApp';

import { type AccountRecords, renderPlanTab } from './planActions';

/** By default the account has "North buoys". */
export function renderCourses(records?: AccountRecords, serviceOverrides?: Partial<Services>) {
  return renderPlanTab('Courses', { courses: [buildCourse()], ...records }, serviceOverrides);
}

/** Opens "North buoys" in the editor. */
export async function renderCourseEditor(
  records?: AccountRecords,
  serviceOverrides?: Partial<Services>,
) {
  const app = await renderCourses(records, serviceOverrides);
  await pressButton(/^North buoys/);
  return app;
}

export async function chooseCourseAction(actionLabel: string) {
  await pressButton('Options for North buoys');
  await pressButton(new RegExp(actionLabel));
}
