import { splitIntoBatches } from '../../domain/batches';
import type { Lap } from '../../domain/entities';
import type { TurnError } from '../../domain/laps/turnErrors';

const TENTHS_PER_SECOND = 10;
/** Where in its length a false turn is counted. */
const FALSE_TURN_FRACTION = 0.45;

/** One length as the meter measures it. Whole tenths add up without representation error. */
export interface Length {
  durationTenthsS: number;
  strokes: number;
}

/** Miscounts the turn in the middle of `lengths`. */
export function injectTurnError(lengths: Length[], kind: TurnError['kind']): Length[] {
  const index = Math.floor((lengths.length - 1) / 2);
  const [first, second] = lengths.slice(index);
  if (!first || !second) throw new RangeError(`lengths must have 2 items, got ${lengths.length}`);

  const miscounted =
    kind === 'missed_turn' ? [addLengths(first, second)] : [...splitLength(first), second];
  return [...lengths.slice(0, index), ...miscounted, ...lengths.slice(index + 2)];
}

/** The meter closes a lap at each announcement, and before each rest. */
export function groupIntoLaps(lengths: Length[], style: Lap['style'], lapSize: number): Lap[] {
  return splitIntoBatches(lengths, lapSize).map((lapLengths) => {
    const { durationTenthsS, strokes } = lapLengths.reduce(addLengths);
    const durationS = durationTenthsS / TENTHS_PER_SECOND;
    return { style, durationS, strokes, lengths: lapLengths.length };
  });
}

export function createLength(durationS: number, strokes: number): Length {
  return {
    durationTenthsS: Math.round(durationS * TENTHS_PER_SECOND),
    strokes: Math.round(strokes),
  };
}

function addLengths(first: Length, second: Length): Length {
  return {
    durationTenthsS: first.durationTenthsS + second.durationTenthsS,
    strokes: first.strokes + second.strokes,
  };
}

function splitLength({ durationTenthsS, strokes }: Length): Length[] {
  return [FALSE_TURN_FRACTION, 1 - FALSE_TURN_FRACTION].map((fraction) =>
    createLength((durationTenthsS / TENTHS_PER_SECOND) * fraction, strokes * fraction),
  );
}
