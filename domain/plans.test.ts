import { buildProgram } from '../test/builders/recordBuilders';

import { createUniqueName, findUnusedName, listLivePlans } from './plans';

describe('listLivePlans', () => {
  it('lists the last edited plan first, without tombstones', () => {
    const plans = listLivePlans({
      old: buildProgram({ id: 'old', updatedAt: '2026-01-01T00:00:00.000Z' }),
      deleted: buildProgram({ id: 'deleted', deleted: true }),
      recent: buildProgram({ id: 'recent', updatedAt: '2026-02-01T00:00:00.000Z' }),
    });

    expect(plans.map(({ id }) => id)).toEqual(['recent', 'old']);
  });
});

describe('findUnusedName', () => {
  it.each([
    [[], 'Course 1'],
    [['Course 1', 'Course 2'], 'Course 3'],
    [['Course 1', 'Course 3'], 'Course 2'],
  ])('names the course after %j "%s"', (names, expected) => {
    const courses = names.map((name) => ({ name }));

    expect(findUnusedName(courses, (number) => `Course ${number}`)).toBe(expected);
  });
});

describe('createUniqueName', () => {
  it.each([
    { name: 'Sprints', usedNames: ['Ladder'], expected: 'Sprints' },
    { name: 'Sprints', usedNames: ['Sprints'], expected: 'Sprints (2)' },
    { name: 'Sprints', usedNames: ['Sprints', 'Sprints (2)'], expected: 'Sprints (3)' },
    { name: 'Sprints (2)', usedNames: ['Sprints (2)'], expected: 'Sprints (3)' },
  ])('gives $expected for $name beside $usedNames', ({ name, usedNames, expected }) => {
    const plans = usedNames.map((usedName) => ({ name: usedName }));

    expect(createUniqueName(plans, name)).toBe(expected);
  });

  it('truncates a name of 40 code points without splitting one', () => {
    const name = '🏊'.repeat(40);

    expect(createUniqueName([{ name }], name)).toBe(`${'🏊'.repeat(36)} (2)`);
  });
});
