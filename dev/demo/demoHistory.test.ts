import { extent } from 'd3-array';

import { generateDemoHistory } from './demoHistory';

const TOKYO_OFFSET_MIN = 540;

function generateHistoryAt(now, monthCount = 3) {
  const clock = { getNowMs: () => Date.parse(now), getUtcOffsetMin: () => TOKYO_OFFSET_MIN };
  return generateDemoHistory({ seed: 1, clock, monthCount });
}

function getLocalStart({ startTs }) {
  return new Date((startTs + TOKYO_OFFSET_MIN * 60) * 1000);
}

describe('generateDemoHistory', () => {
  it('ends with a swim today', () => {
    const history = generateHistoryAt('2026-09-12T12:00+09:00');

    expect(getLocalStart(history.at(-1)).toISOString()).toMatch('2026-09-12');
  });

  it('leaves out a swim that has not finished yet', () => {
    const now = '2026-09-12T08:25+09:00';

    expect(generateHistoryAt(now).at(-1).endTs * 1000).toBeLessThanOrEqual(Date.parse(now));
  });

  it('starts swims between 6:00 and 20:00 local time', () => {
    const history = generateHistoryAt('2026-09-12T12:00+09:00');

    expect(extent(history, (swim) => getLocalStart(swim).getUTCHours())).toEqual([6, 19]);
  });

  it('repeats the same start times a day later', () => {
    const startTimes = generateHistoryAt('2026-09-11T06:00+09:00', 2).map(({ startTs }) => startTs);

    const laterHistory = generateHistoryAt('2026-09-12T06:00+09:00', 3);

    expect(laterHistory.map(({ startTs }) => startTs)).toEqual(expect.arrayContaining(startTimes));
  });

  it('covers three pools and a lake in a year', () => {
    const history = generateHistoryAt('2026-09-12T12:00+09:00', 12);

    const venues = history.map((swim) =>
      swim.mode === 'pool' ? `${swim.poolLength} ${swim.poolUnit}` : swim.mode,
    );

    expect(new Set(venues)).toEqual(new Set(['25 m', '50 m', '25 yd', 'open_water']));
  });
});
