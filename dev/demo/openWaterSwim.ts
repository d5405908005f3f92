import { pairs, range } from 'd3-array';

import type { Coordinate } from '../../domain/entities';
import { calculateDistanceM, EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../../domain/geo';
import { wrapLongitude } from '../../domain/map/longitude';
import { encodeTrack, type Fix } from '../../domain/tracks/trackEncoding';
import type { OpenWaterRecording } from '../../domain/workouts/recording';

import { FOLLOWED_DEMO_COURSE, LAKE_START } from './demoCourses';
import { createRandom, type Random } from './random';
import { CURRENT_BASE_PACE_S100 } from './swimmer';

/** `id` is null for a route that is no course. */
interface Route {
  id: string | null;
  waypoints: Coordinate[];
}

/** Loops of about 1.3 to 2.8 km. */
const ROUTES: Route[] = [
  {
    id: null,
    waypoints: [
      LAKE_START,
      { lat: 45.8985, lon: 6.1525 },
      { lat: 45.8978, lon: 6.1472 },
      LAKE_START,
    ],
  },
  FOLLOWED_DEMO_COURSE,
  {
    id: null,
    waypoints: [
      LAKE_START,
      { lat: 45.8975, lon: 6.1542 },
      { lat: 45.8922, lon: 6.1558 },
      { lat: 45.8928, lon: 6.1498 },
      { lat: 45.8972, lon: 6.1455 },
      LAKE_START,
    ],
  },
];

const FIX_INTERVAL_S = 4;
/** Open water has no push-offs, and sighting costs time. */
const OPEN_WATER_PACE_FACTOR = 1.13;
const MAX_DRIFT_M = 22;
const GPS_NOISE_M = 1.1;
/** The share of its error that a fix inherits from the previous fix. */
const GPS_ERROR_CORRELATION = 0.85;
const OUTLIER_PROBABILITY = 0.004;
const OUTLIER_ERROR_M = 90;
/** The antenna is under water. */
const MISSING_FIX_PROBABILITY = 0.06;

export interface OpenWaterSwimOptions {
  seed: number;
  startTs: number;
  basePaceS100?: number;
  /** By default, one of the lake's loops. */
  course?: Route;
}

export function generateOpenWaterSwim(options: OpenWaterSwimOptions): OpenWaterRecording {
  const { seed, startTs, basePaceS100 = CURRENT_BASE_PACE_S100 } = options;
  const random = createRandom(seed);
  const { id: courseId, waypoints } = options.course ?? random.sampleItem(ROUTES);
  const legs = pairs(waypoints, (from, to) => {
    const paceS100 = basePaceS100 * OPEN_WATER_PACE_FACTOR * random.sampleNormal(1, 0.035);
    return generateLeg(from, to, paceS100, random);
  });
  const positions = [...waypoints.slice(0, 1), ...legs.flat()];
  const durationS = (positions.length - 1) * FIX_INTERVAL_S;

  return {
    mode: 'open_water',
    startTs,
    endTs: startTs + durationS,
    durationS,
    style: 'free',
    courseId,
    encodedTrack: encodeTrack(simulateGpsFixes(positions, random)),
  };
}

/** The swimmer's true position at each fix after `from`, drifting off the straight line and back. */
function generateLeg(
  from: Coordinate,
  to: Coordinate,
  paceS100: number,
  random: Random,
): Coordinate[] {
  const fixCount = Math.round((calculateDistanceM(from, to) * paceS100) / 100 / FIX_INTERVAL_S);
  const northDriftM = random.sampleUniform(-MAX_DRIFT_M, MAX_DRIFT_M);
  const eastDriftM = random.sampleUniform(-MAX_DRIFT_M, MAX_DRIFT_M);

  return range(1, fixCount + 1).map((fixNumber) => {
    const fraction = fixNumber / fixCount;
    return offsetCoordinate(
      {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + wrapLongitude(to.lon - from.lon) * fraction,
      },
      northDriftM * Math.sin(Math.PI * fraction),
      eastDriftM * Math.sin(2 * Math.PI * fraction),
    );
  });
}

function simulateGpsFixes(positions: Coordinate[], random: Random): Fix[] {
  const fixes: Fix[] = [];
  let northErrorM = 0;
  let eastErrorM = 0;

  positions.forEach((position, index) => {
    northErrorM = random.sampleNormal(northErrorM * GPS_ERROR_CORRELATION, GPS_NOISE_M);
    eastErrorM = random.sampleNormal(eastErrorM * GPS_ERROR_CORRELATION, GPS_NOISE_M);
    if (random.sampleBoolean(MISSING_FIX_PROBABILITY)) return;

    const outlierErrorM = random.sampleBoolean(OUTLIER_PROBABILITY) ? OUTLIER_ERROR_M : 0;
    const { lat, lon } = offsetCoordinate(position, northErrorM, eastErrorM + outlierErrorM);
    fixes.push({ offsetS: index * FIX_INTERVAL_S, lat, lon });
  });
  return fixes;
}

function offsetCoordinate({ lat, lon }: Coordinate, northM: number, eastM: number): Coordinate {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return {
    lat: lat + northM / metresPerDegree,
    lon: wrapLongitude(lon + eastM / (metresPerDegree * Math.cos(lat * RADIANS_PER_DEGREE))),
  };
}
