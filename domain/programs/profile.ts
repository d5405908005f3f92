import { min, range, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Step } from '../entities';

import { estimateRepeat, type PacesByStyle } from './estimates';
import type { ProgramContent } from './steps';

/** The intensities of steps that are not swum against a target pace. */
const INTENSITY_BY_KIND = { warmup: 0.45, swim: 0.65, rest: 0.1, cooldown: 0.33 };
/** From a target pace, as a multiple of the program's fastest, to an intensity. */
const scaleIntensity = scaleLinear([1, 1.2], [1, INTENSITY_BY_KIND.swim]).clamp(true);

export interface ProfileBar {
  step: Step;
  x: number;
  width: number;
  /** From 0 to 1. */
  intensity: number;
}

interface ProfileOptions {
  paces: PacesByStyle;
  width: number;
  minBarWidth: number;
}

/**
 * Adjoining bars that fill `width` in proportion to time. A step has one bar for each repeat, or a
 * single bar if those would be narrower than `minBarWidth`.
 */
export function calculateProfileBars(
  { steps, distanceUnit }: Omit<ProgramContent, 'name'>,
  { paces, width, minBarWidth }: ProfileOptions,
): ProfileBar[] {
  function getDurationS(step: Step): number {
    return step.repeats * estimateRepeat(step, distanceUnit, paces).durationS;
  }

  const baseWidth = Math.min(minBarWidth, width / steps.length);
  const widthPerSecond = (width - baseWidth * steps.length) / sum(steps, getDurationS);
  const bars: ProfileBar[] = [];
  let stepX = 0;
  for (const step of steps) {
    const stepWidth = baseWidth + getDurationS(step) * widthPerSecond;
    const barCount = stepWidth / step.repeats >= minBarWidth ? step.repeats : 1;
    const barWidth = stepWidth / barCount;
    const intensity = calculateIntensity(step, steps);
    for (const barIndex of range(barCount)) {
      bars.push({ step, x: stepX + barIndex * barWidth, width: barWidth, intensity });
    }
    stepX += stepWidth;
  }
  return bars;
}

function calculateIntensity({ kind, paceS100 }: Step, steps: Step[]): number {
  if (kind !== 'swim' || paceS100 === null) return INTENSITY_BY_KIND[kind];
  const fastestPaceS100 = min(steps, (step) => step.paceS100) ?? paceS100;
  return scaleIntensity(paceS100 / fastestPaceS100);
}
