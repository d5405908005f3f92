import type { Course } from '../entities';

/** The name with the lowest number from 1 that none of `courses` has. */
export function findUnusedName(
  courses: Pick<Course, 'name'>[],
  formatName: (number: number) => string,
): string {
  const usedNames = new Set(courses.map(({ name }) => name));
  let number = 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}
