import { pairs } from 'd3-array';

import type { TrackPoint } from '../entities';
import { calculateDistanceM } from '../geo';
import { roundHalfUp } from '../rounding';
import { MS_PER_SECOND } from '../units';

import type { Fix } from './trackEncoding';

/** A sprint (2 m/s) with a river's current behind it. Anything faster is a GPS error. */
const MAX_SPEED_M_PER_S = 4;
/** About 20 m of swimming, several times a GPS error. A 12-hour track keeps about 2,160 points. */
const MIN_LEG_DURATION_S = 20;
/** Stops the jitter around a resting swimmer from adding distance. */
const MIN_LEG_DISTANCE_M = 10;

/** Drops invalid fixes and outliers, removes jitter and measures the rest, in linear time. */
export function buildTrack(fixes: Fix[], startTs: number): TrackPoint[] {
  const keptFixes = downsampleFixes(dropOutliers(fixes.filter(isValidFix)));

  let distanceM = 0;
  return keptFixes.map((fix, index) => {
    distanceM += calculateDistanceM(keptFixes[index - 1] ?? fix, fix);
    return {
      ts: new Date((startTs + fix.offsetS) * MS_PER_SECOND).toISOString(),
      lat: fix.lat,
      lon: fix.lon,
      distanceM: roundHalfUp(distanceM, 1),
    };
  });
}

/** A receiver without a fix reports (0, 0). */
function isValidFix({ offsetS, lat, lon }: Fix): boolean {
  return offsetS >= 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function isPlausibleSpeed(distanceM: number, durationS: number): boolean {
  return durationS > 0 && distanceM <= MAX_SPEED_M_PER_S * durationS;
}

/** Works outwards from a reliable fix, because the first fix is the likeliest to be wrong. */
function dropOutliers(fixes: Fix[]): Fix[] {
  const anchorIndex = findAnchorIndex(fixes);
  const earlierFixes = filterBySpeed(fixes.slice(0, anchorIndex + 1).reverse(), -1);
  const laterFixes = filterBySpeed(fixes.slice(anchorIndex), 1);
  return earlierFixes.reverse().concat(laterFixes.slice(1));
}

/** The start of the longest sequence, by distance, in which every leg has a plausible speed. */
function findAnchorIndex(fixes: Fix[]): number {
  let sequence = { startIndex: 0, distanceM: 0 };
  let longestSequence = sequence;
  pairs(fixes).forEach(([from, to], fromIndex) => {
    const distanceM = calculateDistanceM(from, to);
    if (isPlausibleSpeed(distanceM, to.offsetS - from.offsetS)) {
      sequence.distanceM += distanceM;
    } else {
      sequence = { startIndex: fromIndex + 1, distanceM: 0 };
    }
    if (sequence.distanceM > longestSequence.distanceM) longestSequence = sequence;
  });
  return longestSequence.startIndex;
}

/** Drops fixes that exceed `MAX_SPEED_M_PER_S`. `timeDirection` is -1 for newest-first `fixes`. */
function filterBySpeed(fixes: Fix[], timeDirection: 1 | -1): Fix[] {
  return filterByLeg(fixes, (from, to) =>
    isPlausibleSpeed(calculateDistanceM(from, to), (to.offsetS - from.offsetS) * timeDirection),
  );
}

function downsampleFixes(fixes: Fix[]): Fix[] {
  const lastFix = fixes.at(-1);
  return filterByLeg(fixes, (from, to) => to === lastFix || isLongerThanJitter(from, to));
}

function isLongerThanJitter(from: Fix, to: Fix): boolean {
  return (
    to.offsetS - from.offsetS >= MIN_LEG_DURATION_S &&
    calculateDistanceM(from, to) >= MIN_LEG_DISTANCE_M
  );
}

/** Keeps the first fix, then each fix whose leg from the last one kept passes `isLegAccepted`. */
function filterByLeg(fixes: Fix[], isLegAccepted: (from: Fix, to: Fix) => boolean): Fix[] {
  const keptFixes: Fix[] = [];
  for (const fix of fixes) {
    const lastKeptFix = keptFixes.at(-1);
    if (!lastKeptFix || isLegAccepted(lastKeptFix, fix)) keptFixes.push(fix);
  }
  return keptFixes;
}
