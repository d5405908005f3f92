import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildSet,
} from '../../test/builders/recordBuilders';
import { convertUtcDateToDay } from '../calendar';

import { summarizeWorkout } from './summary';

describe('summarizeWorkout', () => {
  it('dates a workout by its own UTC offset', () => {
    const workout = {
      ...buildPoolWorkout(),
      startAt: '2024-12-31T23:00:00.000Z',
      utcOffsetMin: 60,
    };

    expect(summarizeWorkout(workout).localDay).toBe(convertUtcDateToDay(new Date('2025-01-01')));
  });

  it("counts a pool swim's styles by lap, in whole seconds that sum to its time", () => {
    const laps = [buildLap({ durationS: 30.5 }), buildLap({ style: 'back', durationS: 34.5 })];

    const summary = summarizeWorkout(buildPoolWorkout({ segments: [buildSet(laps)] }));

    expect(summary.styleTotals).toEqual({
      distanceM: { free: 25, back: 25, breast: 0, fly: 0, mixed: 0 },
      durationS: { free: 31, back: 34, breast: 0, fly: 0, mixed: 0 },
    });
  });

  it("counts an open water swim under the workout's style", () => {
    const workout = {
      ...buildPoolWorkout(),
      mode: 'open_water',
      poolLength: null,
      segments: [],
      style: 'breast',
    };

    expect(summarizeWorkout(workout).styleTotals).toEqual({
      distanceM: { free: 0, back: 0, breast: 500, fly: 0, mixed: 0 },
      durationS: { free: 0, back: 0, breast: 600, fly: 0, mixed: 0 },
    });
  });

  it('leaves kick laps out of the full stroke totals', () => {
    const segments = [
      buildSet(buildLaps(4)),
      buildSet(buildLaps(2, { durationS: 45, strokes: 0 })),
    ];

    expect(summarizeWorkout(buildPoolWorkout({ segments })).fullStrokeTotals).toEqual({
      free: { durationS: 120, strokes: 64, lengths: 4 },
    });
  });
});
