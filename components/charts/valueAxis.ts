import { range, tickStep } from 'd3-array';

import { SECONDS_PER_MINUTE } from '../../domain/units';

/** Gives two to four intervals once the step has been rounded. */
const TARGET_INTERVAL_COUNT = 2.5;
/** Steps that divide a minute, so that every tick is round in minutes and seconds. */
const CLOCK_STEPS_S = [1, 2, 5, 10, 15, 20, 30];
/** A sum of 2,000 yd that is a floating-point error too large must not add a tick. */
const ROUNDING_TOLERANCE = 1e-9;

export interface ValueAxis {
  /** The values at the bottom and at the top of the plot. */
  domain: [number, number];
  ticks: { value: number; label: string }[];
  /** Written above the tick labels. */
  unit?: string;
}

interface ValueAxisOptions {
  min: number;
  max: number;
  formatTick: (tick: number) => string;
  unit?: string;
  /** The ticks count in multiples of this: 1000 for values in metres on an axis in km. */
  unitSize?: number;
  /** The values are seconds that are shown as minutes and seconds. */
  isClockTime?: boolean;
  /** Lower values are up, as for pace and SWOLF. */
  isInverted?: boolean;
}

/** An axis of at least two round, whole ticks that covers `min` to `max`. */
export function createValueAxis(options: ValueAxisOptions): ValueAxis {
  const { formatTick, unit, unitSize = 1, isClockTime, isInverted } = options;
  const min = options.min / unitSize;
  const max = options.max / unitSize;
  const step = isClockTime ? selectClockStepS(max - min) : selectDecimalStep(max - min);
  const firstTick = Math.floor(min / step) * step;
  const lastTick = Math.max(Math.ceil(max / step - ROUNDING_TOLERANCE) * step, firstTick + step);
  const [bottomTick, topTick] = isInverted ? [lastTick, firstTick] : [firstTick, lastTick];

  return {
    domain: [bottomTick * unitSize, topTick * unitSize],
    ticks: range(firstTick, lastTick + step, step).map((tick) => ({
      value: tick * unitSize,
      label: formatTick(tick),
    })),
    unit,
  };
}

function selectDecimalStep(span: number): number {
  return tickStep(0, Math.max(span, TARGET_INTERVAL_COUNT), TARGET_INTERVAL_COUNT);
}

function selectClockStepS(spanS: number): number {
  return (
    CLOCK_STEPS_S.find((stepS) => stepS * TARGET_INTERVAL_COUNT >= spanS) ??
    selectDecimalStep(spanS / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE
  );
}
