import { decode, encode } from '@googlemaps/polyline-codec';
import { sum } from 'd3-array';

import type { Coordinate, EncodedTrack } from '../entities';

/** Six decimals of a degree are about 0.1 m. */
const POLYLINE_PRECISION = 6;

/** A GPS position, `offsetS` seconds after the start of the workout. */
export interface Fix extends Coordinate {
  offsetS: number;
}

/** Rounds each `offsetS` to a whole second. */
export function encodeTrack(fixes: Fix[]): EncodedTrack {
  const timeDeltaRuns: EncodedTrack['timeDeltaRuns'] = [];
  let previousOffsetS = 0;
  for (const fix of fixes) {
    const deltaS = Math.round(fix.offsetS) - previousOffsetS;
    const lastRun = timeDeltaRuns.at(-1);
    if (lastRun?.[0] === deltaS) {
      lastRun[1] += 1;
    } else {
      timeDeltaRuns.push([deltaS, 1]);
    }
    previousOffsetS += deltaS;
  }

  const positions = fixes.map(({ lat, lon }) => [lat, lon]);
  return { polyline: encode(positions, POLYLINE_PRECISION), timeDeltaRuns };
}

/** Throws a RangeError unless `timeDeltaRuns` has one delta for each position of `polyline`. */
export function decodeTrack({ polyline, timeDeltaRuns }: EncodedTrack): Fix[] {
  const positions = decode(polyline, POLYLINE_PRECISION);
  const deltaCount = sum(timeDeltaRuns, ([, count]) => count);
  if (deltaCount !== positions.length) {
    throw new RangeError(`timeDeltaRuns must hold ${positions.length} deltas, got ${deltaCount}`);
  }

  const fixes: Fix[] = [];
  let offsetS = 0;
  for (const [deltaS, count] of timeDeltaRuns) {
    for (const [lat, lon] of positions.slice(fixes.length, fixes.length + count)) {
      offsetS += deltaS;
      fixes.push({ offsetS, lat, lon });
    }
  }
  return fixes;
}
