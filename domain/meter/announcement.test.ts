import { buildConfig } from '../../test/builders/recordBuilders';

import { createSampleFigures, getAnnounceInterval } from './announcement';

it.each([
  ['pool', 25, 'length', 100],
  ['pool', 25, 'lap', 200],
  ['pool', 25, '100', 400],
  ['pool', 30, '100', 360],
  ['open_water', 30, 'length', 400],
] as const)(
  'gives mode %s, poolLength %d and announceEvery %s a sample totalDistance of %d',
  (mode, poolLength, announceEvery, expectedDistance) => {
    const figures = createSampleFigures({ mode, poolLength, announceEvery });

    expect(figures.totalDistance).toBe(expectedDistance);
  },
);

it('announces every 100 in open water whatever announceEvery is', () => {
  expect(getAnnounceInterval(buildConfig({ mode: 'open_water', announceEvery: 'lap' }))).toBe(
    '100',
  );
});
