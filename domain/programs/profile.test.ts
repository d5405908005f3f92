import { sum } from 'd3-array';

import { buildStep } from '../../test/builders/recordBuilders';
import type { Step } from '../entities';

import { DEFAULT_PACES } from './estimates';
import { calculateProfileBars } from './profile';
import { createRestStep } from './steps';

function calculateBars(steps: Step[]) {
  const options = { paces: DEFAULT_PACES, width: 310, minBarWidth: 5 };
  return calculateProfileBars({ steps, distanceUnit: 'm' }, options);
}

it('shares the width beyond the minimum in proportion to time', () => {
  const bars = calculateBars([buildStep({ target: 'time', value: 200 }), createRestStep(100)]);

  expect(bars).toMatchObject([
    { x: 0, width: 205 },
    { x: 205, width: 105 },
  ]);
});

it('gives each repeat a bar', () => {
  const bars = calculateBars([buildStep({ target: 'time', value: 61, repeats: 5 })]);

  expect(bars.map(({ x }) => x)).toEqual([0, 62, 124, 186, 248]);
});

it('fits 100 steps of 50 repeats as one bar each', () => {
  const bars = calculateBars(Array(100).fill(buildStep({ repeats: 50 })));

  expect(bars).toHaveLength(100);
  expect(sum(bars, ({ width }) => width)).toBeCloseTo(310);
});

it('gives the fastest target pace the highest intensity', () => {
  const bars = calculateBars([
    buildStep({ kind: 'warmup' }),
    buildStep({ paceS100: 90 }),
    buildStep({ paceS100: 150 }),
    createRestStep(60),
  ]);

  expect(bars.map(({ intensity }) => intensity)).toEqual([0.45, 1, 0.65, 0.1]);
});
