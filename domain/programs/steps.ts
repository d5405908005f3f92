import type { Program, Step, Style } from '../entities';
import { roundHalfUp } from '../rounding';

/** The fields of a program that the user edits. */
export type ProgramContent = Pick<Program, 'name' | 'distanceUnit' | 'steps'>;

export const STEP_KINDS = ['warmup', 'swim', 'rest', 'cooldown'] as const satisfies Step['kind'][];
export const STEP_TARGETS = ['distance', 'time'] as const satisfies Step['target'][];

/** The parameters are in the order in which swimmers write a set: 10 × 100 freestyle. */
export function createSwimStep(
  repeats: number,
  distance: number,
  style: Style,
  options: Partial<Pick<Step, 'kind' | 'paceS100' | 'restDurationS'>> = {},
): Step {
  return {
    kind: 'swim',
    target: 'distance',
    value: distance,
    style,
    paceS100: null,
    repeats,
    restDurationS: null,
    ...options,
  };
}

/** The protocol requires a style on every step, and the meter ignores that of a rest. */
export function createRestStep(durationS: number): Step {
  return {
    kind: 'rest',
    target: 'time',
    value: durationS,
    style: 'free',
    paceS100: null,
    repeats: 1,
    restDurationS: null,
  };
}

/** The values that the form of a new step starts with. */
export function createDefaultStep(index: number): Step {
  return index === 0
    ? createSwimStep(1, 200, 'free', { kind: 'warmup' })
    : createSwimStep(1, 100, 'free');
}

/** The same text for equal steps, whatever the order of their keys. */
export function serializeStep(step: Step): string {
  return JSON.stringify(step, Object.keys(step).sort());
}

export function isSameProgramContent(first: ProgramContent, second: ProgramContent): boolean {
  return (
    first.name === second.name &&
    first.distanceUnit === second.distanceUnit &&
    first.steps.map(serializeStep).join() === second.steps.map(serializeStep).join()
  );
}

/** Both arguments are in the pool's unit. Distances are integers, so two lengths of 33⅓ give 67. */
export function roundToWholeLengths(
  distance: number,
  poolLength: number,
): { lengthCount: number; distance: number } {
  const lengthCount = Math.max(1, roundHalfUp(distance / poolLength));
  return { lengthCount, distance: roundHalfUp(lengthCount * poolLength) };
}
