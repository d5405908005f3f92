import type { Style } from '../../domain/entities';

export type Effort = 'kick' | 'easy' | 'steady' | 'fast' | 'race';

export interface PlannedSet {
  repeatCount: number;
  /** In the pool's unit. */
  distance: number;
  style: Style;
  effort: Effort;
  restDurationS: number;
  programStepIndex?: number;
  /** Per 100 of the pool's unit. It replaces the pace that `effort` gives. */
  targetPaceS100?: number;
}

function createSet(
  repeatCount: number,
  distance: number,
  style: Style,
  effort: Effort,
  restDurationS: number,
): PlannedSet {
  return { repeatCount, distance, style, effort, restDurationS };
}

const WARM_UP = createSet(1, 400, 'free', 'easy', 45);
const COOL_DOWN = createSet(1, 200, 'free', 'easy', 0);

const THRESHOLD_PLAN = [
  WARM_UP,
  createSet(4, 50, 'mixed', 'kick', 15),
  createSet(10, 100, 'free', 'fast', 20),
  createSet(2, 100, 'back', 'steady', 25),
  COOL_DOWN,
];

const ENDURANCE_PLAN = [
  WARM_UP,
  createSet(3, 500, 'free', 'steady', 45),
  createSet(1, 400, 'back', 'steady', 40),
  COOL_DOWN,
];

const MEDLEY_PLAN = [
  WARM_UP,
  createSet(4, 50, 'fly', 'steady', 30),
  createSet(2, 200, 'back', 'steady', 30),
  createSet(2, 200, 'breast', 'steady', 30),
  createSet(3, 200, 'free', 'fast', 30),
  COOL_DOWN,
];

const LADDER_PLAN = [
  WARM_UP,
  createSet(1, 400, 'free', 'steady', 40),
  createSet(1, 300, 'free', 'steady', 30),
  createSet(1, 200, 'free', 'fast', 30),
  createSet(1, 100, 'free', 'fast', 60),
  createSet(2, 100, 'fly', 'steady', 45),
  COOL_DOWN,
];

const SPRINT_PLAN = [
  WARM_UP,
  createSet(2, 100, 'mixed', 'kick', 20),
  createSet(6, 50, 'free', 'race', 60),
  createSet(2, 50, 'fly', 'race', 60),
  createSet(2, 100, 'back', 'race', 75),
  createSet(2, 100, 'breast', 'race', 75),
  COOL_DOWN,
];

const DISTANCE_PLAN = [
  WARM_UP,
  createSet(1, 1700, 'free', 'steady', 90),
  createSet(1, 200, 'back', 'easy', 30),
  COOL_DOWN,
];

const BREASTSTROKE_PLAN = [
  createSet(1, 300, 'free', 'easy', 45),
  createSet(1, 400, 'breast', 'steady', 45),
  createSet(2, 200, 'breast', 'steady', 30),
  createSet(2, 100, 'breast', 'fast', 30),
  createSet(1, 200, 'breast', 'easy', 0),
];

/** The 400 and 200 time trials from which critical swim speed is calculated. */
const TIME_TRIAL_PLAN = [
  WARM_UP,
  createSet(4, 50, 'free', 'steady', 20),
  createSet(1, 400, 'free', 'race', 180),
  createSet(1, 200, 'breast', 'easy', 90),
  createSet(1, 200, 'free', 'race', 120),
  COOL_DOWN,
];

export const TRAINING_PLANS: PlannedSet[][] = [
  THRESHOLD_PLAN,
  ENDURANCE_PLAN,
  MEDLEY_PLAN,
  LADDER_PLAN,
  SPRINT_PLAN,
  DISTANCE_PLAN,
  BREASTSTROKE_PLAN,
  TIME_TRIAL_PLAN,
];
