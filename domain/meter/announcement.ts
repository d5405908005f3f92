import type { ConfigValues } from './config';

const SAMPLE_PACE_S100 = 104.8;
const SAMPLE_STROKES_PER_100 = 72;
const SAMPLE_ANNOUNCEMENT_COUNT = 4;
const LENGTHS_PER_LAP = 2;

type IntervalConfig = Pick<ConfigValues, 'mode' | 'poolLength' | 'announceEvery'>;

/** What the meter can say. Distances are in the configuration's `poolUnit`. */
export interface AnnouncementFigures {
  /** Since the start of the swim. The other figures cover the time since the last announcement. */
  totalDistance: number;
  durationS: number;
  paceS100: number;
  strokeCount: number;
}

/** Open water has no lengths, so there the meter ignores `announceEvery`. */
export function getAnnounceInterval(config: IntervalConfig): ConfigValues['announceEvery'] {
  return config.mode === 'pool' ? config.announceEvery : '100';
}

/** The figures of the fourth announcement in a swim at a steady, ordinary pace. */
export function createSampleFigures(config: IntervalConfig): AnnouncementFigures {
  const intervalDistance = calculateIntervalDistance(config);
  return {
    totalDistance: intervalDistance * SAMPLE_ANNOUNCEMENT_COUNT,
    durationS: (intervalDistance / 100) * SAMPLE_PACE_S100,
    paceS100: SAMPLE_PACE_S100,
    strokeCount: Math.round((intervalDistance / 100) * SAMPLE_STROKES_PER_100),
  };
}

function calculateIntervalDistance({ mode, poolLength, announceEvery }: IntervalConfig): number {
  if (mode === 'open_water') return 100;

  // In a pool the meter speaks at a turn, so "100" means the nearest whole number of lengths.
  const lengthCounts = { length: 1, lap: LENGTHS_PER_LAP, 100: Math.round(100 / poolLength) };
  return lengthCounts[announceEvery] * poolLength;
}
