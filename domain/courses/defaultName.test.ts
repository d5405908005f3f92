import { findUnusedName } from './defaultName';

it.each([
  [[], 'Course 1'],
  [['Course 1', 'Course 2'], 'Course 3'],
  [['Course 1', 'Course 3'], 'Course 2'],
])('names the course after %j "%s"', (names, expected) => {
  const courses = names.map((name) => ({ name }));

  expect(findUnusedName(courses, (number) => `Course ${number}`)).toBe(expected);
});
