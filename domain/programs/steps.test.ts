import { buildProgram, buildStep } from '../../test/builders/recordBuilders';

import { isSameProgramContent, roundToWholeLengths } from './steps';

describe('roundToWholeLengths', () => {
  it.each([
    { distance: 100, poolLength: 25, expected: 100 },
    { distance: 110, poolLength: 25, expected: 100 },
    { distance: 75, poolLength: 50, expected: 100 },
    { distance: 5, poolLength: 25, expected: 25 },
    { distance: 100, poolLength: 100 / 3, expected: 100 },
    { distance: 67, poolLength: 100 / 3, expected: 67 },
    { distance: 50, poolLength: 100 / 3, expected: 67 },
  ])(
    'gives $expected for $distance in a pool of $poolLength',
    ({ distance, poolLength, expected }) => {
      expect(roundToWholeLengths(distance, poolLength).distance).toBe(expected);
    },
  );
});

describe('isSameProgramContent', () => {
  it('ignores the order of a step’s keys', () => {
    const reversedStep = Object.fromEntries(Object.entries(buildStep()).reverse());

    expect(isSameProgramContent(buildProgram(), buildProgram({ steps: [reversedStep] }))).toBe(
      true,
    );
  });

  it.each([{ name: 'Other' }, { distanceUnit: 'yd' }, { steps: [buildStep({ paceS100: 90 })] }])(
    'detects the change %j',
    (changes) => {
      expect(isSameProgramContent(buildProgram(), buildProgram(changes))).toBe(false);
    },
  );
});
