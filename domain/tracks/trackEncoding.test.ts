import fc from 'fast-check';

import { decodeTrack, encodeTrack } from './trackEncoding';

function buildFixesFromOffsets(offsets) {
  return offsets.map((offsetS) => ({ offsetS, lat: 45, lon: 7 }));
}

it('encodes positions as a six-decimal polyline', () => {
  expect(encodeTrack([{ offsetS: 0, lat: 3.85, lon: -12.02 }]).polyline).toBe('_p~iF~ps|U');
});

it('encodes equal time deltas as one run', () => {
  const { timeDeltaRuns } = encodeTrack(buildFixesFromOffsets([5, 6, 7, 8, 20]));

  expect(timeDeltaRuns).toEqual([
    [5, 1],
    [1, 3],
    [12, 1],
  ]);
});

it('accumulates no error from fractional offsets', () => {
  const fixes = decodeTrack(encodeTrack(buildFixesFromOffsets([1.4, 2.8, 4.2, 5.6])));

  expect(fixes.map((fix) => fix.offsetS)).toEqual([1, 3, 4, 6]);
});

it('decodes any track to the fixes that were encoded', () => {
  const createDegreesArbitrary = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
  const fixArbitrary = fc.record({
    offsetS: fc.nat(50_000),
    lat: createDegreesArbitrary(90),
    lon: createDegreesArbitrary(180),
  });
  const property = fc.property(fc.array(fixArbitrary), (fixes) => {
    expect(decodeTrack(encodeTrack(fixes))).toEqual(fixes);
  });

  fc.assert(property, { seed: 4 });
});

it('rejects a track with more time deltas than positions', () => {
  const track = { polyline: '_p~iF~ps|U', timeDeltaRuns: [[1, 1_000_000_000]] };

  expect(() => decodeTrack(track)).toThrow('timeDeltaRuns must hold 1 deltas, got 1000000000');
});
