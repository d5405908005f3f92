import type { Program } from '../../domain/entities';

import { buildProgram, buildStep } from './recordBuilders';

/** 1,600 m: a warm-up, 10 × 100 against a target pace, and a cooldown. */
export function buildThresholdProgram(overrides: Partial<Program> = {}): Program {
  const steps = [
    buildStep({ kind: 'warmup', value: 400 }),
    buildStep({ repeats: 10, paceS100: 95.3, restDurationS: 20 }),
    buildStep({ kind: 'cooldown', value: 200, style: 'breast' }),
  ];
  return buildProgram({ steps, ...overrides });
}
