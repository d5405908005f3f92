import type { Program, Step } from '../../domain/entities';
import { createRestStep, createSwimStep } from '../../domain/programs/steps';
import type { Recording } from '../../domain/workouts/recording';

import { DEMO_UPDATED_AT } from './demoTimestamp';
import { generateProgramSwim } from './programSwim';

export const DEMO_PROGRAMS = [
  createProgram('demo-program-threshold', 'Threshold 100s', [
    createSwimStep(1, 400, 'free', { kind: 'warmup', restDurationS: 45 }),
    createSwimStep(10, 100, 'free', { paceS100: 98.5, restDurationS: 20 }),
    createRestStep(60),
    createSwimStep(4, 50, 'back', { paceS100: 112, restDurationS: 20 }),
    createSwimStep(1, 200, 'breast', { kind: 'cooldown' }),
  ]),
  createProgram('demo-program-endurance', 'Descending 400s', [
    createSwimStep(1, 400, 'free', { kind: 'warmup', restDurationS: 45 }),
    createSwimStep(2, 400, 'free', { paceS100: 107, restDurationS: 30 }),
    createSwimStep(1, 400, 'free', { paceS100: 104, restDurationS: 45 }),
    createSwimStep(1, 400, 'free', { paceS100: 101, restDurationS: 60 }),
    createSwimStep(1, 200, 'back', { kind: 'cooldown' }),
  ]),
  createProgram('demo-program-sprints', 'Lunchtime sprints', [
    createSwimStep(1, 300, 'free', { kind: 'warmup', restDurationS: 45 }),
    createSwimStep(4, 50, 'fly', { paceS100: 102, restDurationS: 40 }),
    createSwimStep(1, 200, 'back', { restDurationS: 30 }),
    createSwimStep(8, 50, 'free', { paceS100: 88, restDurationS: 45 }),
    createSwimStep(1, 200, 'breast', { kind: 'cooldown' }),
  ]),
];

/**
 * Makes one recent pool swim follow each demo program. A replacement keeps its start time, and so
 * its workout ID. The last recording stays, because a longer swim could end in the future.
 */
export function applyDemoPrograms(recordings: Recording[]): Recording[] {
  const candidates = recordings
    .slice(0, -1)
    .filter((recording) => recording.mode === 'pool' && recording.poolUnit === 'm')
    .reverse();

  return recordings.map((recording) => {
    const program = DEMO_PROGRAMS[candidates.indexOf(recording)];
    if (!program || recording.mode !== 'pool') return recording;
    const { startTs, poolLength, poolUnit } = recording;
    return generateProgramSwim(program, { seed: startTs, startTs, poolLength, poolUnit });
  });
}

function createProgram(id: string, name: string, steps: Step[]): Program {
  return { id, name, distanceUnit: 'm', steps, deleted: false, updatedAt: DEMO_UPDATED_AT };
}
