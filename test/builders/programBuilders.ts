import type { Program, Transfer } from '../../domain/entities';

import { buildProgram, buildStep, SERIAL } from './recordBuilders';

/** 1,600 m: a warm-up, 10 × 100 against a target pace, and a cooldown. */
export function buildThresholdProgram(overrides: Partial<Program> = {}): Program {
  const steps = [
    buildStep({ kind: 'warmup', value: 400 }),
    buildStep({ repeats: 10, paceS100: 95.3, restDurationS: 20 }),
    buildStep({ kind: 'cooldown', value: 200, style: 'breast' }),
  ];
  return buildProgram({ steps, ...overrides });
}

/** Marks the current version of `program` as sent to the default meter. */
export function buildProgramTransfer(
  program: Program,
  overrides: Partial<Transfer> = {},
): Transfer {
  return {
    serial: SERIAL,
    kind: 'program',
    recordId: program.id,
    recordUpdatedAt: program.updatedAt,
    sentAt: '2026-09-02T12:00:00.000Z',
    updatedAt: '2026-09-02T12:00:00.000Z',
    ...overrides,
  };
}
