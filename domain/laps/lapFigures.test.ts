import { buildLap } from '../../test/builders/recordBuilders';

import { calculateLapPace, calculateSwolf } from './lapFigures';

describe('calculateLapPace', () => {
  it.each([
    [30, 1, 25, 'm', 120],
    [45, 2, 25, 'yd', 90],
    [95.25, 3, 100 / 3, 'm', 95.3],
    [0, 1, 25, 'm', null],
  ])(
    'gives %d s over %d × %d %s a pace of %s',
    (durationS, lengths, poolLength, poolUnit, expected) => {
      expect(calculateLapPace({ durationS, lengths }, { poolLength, poolUnit })).toBe(expected);
    },
  );
});

describe('calculateSwolf', () => {
  it('divides seconds plus strokes by lengths', () => {
    expect(calculateSwolf([buildLap({ durationS: 61, strokes: 31, lengths: 2 })])).toBe(46);
  });

  it.each([{ strokes: 0 }, { durationS: 0 }])('is null for a lap with %o', (overrides) => {
    expect(calculateSwolf([buildLap(overrides)])).toBeNull();
  });

  it('leaves drills out of an average', () => {
    expect(calculateSwolf([buildLap(), buildLap({ durationS: 50, strokes: 0 })])).toBe(46);
  });
});
