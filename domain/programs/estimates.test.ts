import {
  buildLaps,
  buildPoolWorkout,
  buildSet,
  buildStep,
} from '../../test/builders/recordBuilders';
import type { DistanceUnit, Lap, Step } from '../entities';
import { summarizeWorkout } from '../workouts/summary';

import { calculateRecentPaces, DEFAULT_PACES, estimateProgram } from './estimates';
import { createRestStep } from './steps';

function estimateSteps(steps: Step[], distanceUnit: DistanceUnit = 'm') {
  return estimateProgram({ steps, distanceUnit }, DEFAULT_PACES);
}

function summarizeLaps(laps: Lap[]) {
  return summarizeWorkout(buildPoolWorkout({ segments: [buildSet(laps)] }));
}

describe('estimateProgram', () => {
  it('counts the target pace and the rest of every repeat', () => {
    const totals = estimateSteps([buildStep({ repeats: 10, paceS100: 95, restDurationS: 20 })]);

    expect(totals).toEqual({ distance: 1000, isDistanceEstimated: false, durationS: 1150 });
  });

  it('counts a rest step as time only', () => {
    const totals = estimateSteps([createRestStep(60)]);

    expect(totals).toEqual({ distance: 0, isDistanceEstimated: false, durationS: 60 });
  });

  it('uses the pace of the style for a step without a target', () => {
    expect(estimateSteps([buildStep({ value: 200, style: 'breast' })]).durationS).toBe(290);
  });

  it('converts the pace of the style to yards', () => {
    expect(estimateSteps([buildStep()], 'yd').durationS).toBeCloseTo(109.728);
  });

  it('reads a target pace in the unit of the program', () => {
    expect(estimateSteps([buildStep({ paceS100: 90 })], 'yd').durationS).toBe(90);
  });

  it('estimates the distance of a timed swim to the nearest 25', () => {
    const totals = estimateSteps([buildStep({ target: 'time', value: 600, paceS100: 110 })]);

    expect(totals).toEqual({ distance: 550, isDistanceEstimated: true, durationS: 600 });
  });
});

describe('calculateRecentPaces', () => {
  it('replaces the default of only the styles that were swum', () => {
    const paces = calculateRecentPaces([summarizeLaps(buildLaps(8, { durationS: 45 }))]);

    expect(paces).toEqual({ free: 180, back: 135, breast: 145, fly: 130, mixed: 135 });
  });

  it('keeps the default of a style with less than 200 m', () => {
    expect(calculateRecentPaces([summarizeLaps(buildLaps(7, { durationS: 45 }))]).free).toBe(120);
  });

  it('keeps the default of a style whose laps have no time', () => {
    expect(calculateRecentPaces([summarizeLaps(buildLaps(8, { durationS: 0 }))]).free).toBe(120);
  });

  it('ignores swims before the latest ten', () => {
    const recentSummaries = Array(10).fill(summarizeLaps(buildLaps(8, { durationS: 25 })));
    const oldSummary = summarizeLaps(buildLaps(8, { durationS: 60 }));

    expect(calculateRecentPaces([...recentSummaries, oldSummary]).free).toBe(100);
  });
});
