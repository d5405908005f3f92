import type { DistanceUnit, Step } from '../../domain/entities';
import type { Pool } from '../../domain/laps/lapFigures';
import { calculatePace } from '../../domain/pace';
import { DEFAULT_PACES, estimateRepeat } from '../../domain/programs/estimates';
import { convertFromMetres, convertToMetres } from '../../domain/units';
import type { PoolRecording } from '../../domain/workouts/recording';
import type { ProgramPayload } from '../../services/meter/requests';

import { generatePoolSwim, type PoolSwimOptions } from './poolSwim';
import type { PlannedSet } from './trainingPlans';

/** A swim with one set for each repeat of `program`, swum close to its target pace. */
export function generateProgramSwim(
  { id, steps, distanceUnit }: ProgramPayload,
  options: PoolSwimOptions & Pool,
): PoolRecording {
  const sets = steps.map((step, programStepIndex) => ({
    ...convertStepToSet(step, distanceUnit, options.poolUnit),
    programStepIndex,
  }));
  return generatePoolSwim({ ...options, program: { id, sets } });
}

function convertStepToSet(step: Step, unit: DistanceUnit, poolUnit: DistanceUnit): PlannedSet {
  const { distance } = estimateRepeat(step, unit, DEFAULT_PACES);
  const targetPaceS100 =
    step.paceS100 && calculatePace(step.paceS100, convertToMetres(100, unit), poolUnit);
  return {
    repeatCount: step.repeats,
    distance: Math.round(convertFromMetres(convertToMetres(distance, unit), poolUnit)),
    style: step.style,
    effort: step.kind === 'swim' ? 'steady' : 'easy',
    restDurationS: step.kind === 'rest' ? step.value : (step.restDurationS ?? 0),
    targetPaceS100: targetPaceS100 ?? undefined,
  };
}
