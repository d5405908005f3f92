import { descending, sort } from 'd3-array';

import type { Course, Mode, Program } from './entities';

/** What the meter can follow during a swim. */
export type Plan = Program | Course;
export type PlanKind = 'programs' | 'courses';

/** The mode in which the meter follows each kind of plan. */
export const PLAN_MODES: Record<PlanKind, Mode> = { programs: 'pool', courses: 'open_water' };

/** In code points. */
export const MAX_PLAN_NAME_LENGTH = 40;

const COPY_SUFFIX_PATTERN = / \(\d+\)$/;

/** Last edited first, without tombstones. */
export function listLivePlans<Item extends Plan>(plansById: Record<string, Item>): Item[] {
  const plans = Object.values(plansById).filter((plan) => !plan.deleted);
  return sort(plans, (first, second) => descending(first.updatedAt, second.updatedAt));
}

/** The name with the lowest number from 1 that none of `plans` has. */
export function findUnusedName(
  plans: Pick<Plan, 'name'>[],
  formatName: (number: number) => string,
): string {
  const usedNames = new Set(plans.map(({ name }) => name));
  let number = 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}

/** `name` if none of `plans` has it, or else "name (2)", "name (3)" and so on, truncated to fit. */
export function createUniqueName(plans: Pick<Plan, 'name'>[], name: string): string {
  const codePoints = [...name.replace(COPY_SUFFIX_PATTERN, '')];
  return findUnusedName(plans, (number) => {
    if (number === 1) return name;
    const suffix = ` (${number})`;
    return codePoints.slice(0, MAX_PLAN_NAME_LENGTH - suffix.length).join('') + suffix;
  });
}
