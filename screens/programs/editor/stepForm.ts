import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { type Step, STYLES } from '../../../domain/entities';
import {
  DISTANCE_LIMITS,
  DURATION_LIMITS_S,
  PACE_LIMITS_S100,
  REPEAT_LIMITS,
  REST_LIMITS_S,
} from '../../../domain/programs/limits';
import { createRestStep } from '../../../domain/programs/steps';
import { allowBlank, type InputSchemas } from '../../../utils/InputSchemas';
import type { QuantityFormatter } from '../../../utils/QuantityFormatter';

const DEFAULT_DISTANCE = 100;
const DEFAULT_DURATION_S = 60;

/** A field that `kind` or `target` hides keeps its text, and is not validated. */
export interface StepFormValues extends Pick<Step, 'kind' | 'target' | 'style'> {
  repeats: string;
  distance: string;
  duration: string;
  pace: string;
  rest: string;
}

export type StepControl = Control<StepFormValues, unknown, Step>;

export function createFormValues(step: Step, quantities: QuantityFormatter): StepFormValues {
  const { kind, target, style, value, paceS100, restDurationS } = step;
  return {
    kind,
    target,
    style,
    repeats: String(step.repeats),
    distance: String(target === 'distance' ? value : DEFAULT_DISTANCE),
    duration: quantities.formatClockTime(target === 'time' ? value : DEFAULT_DURATION_S),
    pace: paceS100 === null ? '' : quantities.formatPace(paceS100),
    rest: restDurationS ? quantities.formatClockTime(restDurationS) : '',
  };
}

export function createStepSchema(inputSchemas: InputSchemas): z.ZodType<Step, StepFormValues> {
  const duration = inputSchemas.createTimeSchema(DURATION_LIMITS_S);
  const distance = inputSchemas.createNumberSchema(DISTANCE_LIMITS);
  const swimFields = z.object({
    kind: z.enum(['warmup', 'swim', 'cooldown']),
    style: z.enum(STYLES),
    repeats: inputSchemas.createNumberSchema(REPEAT_LIMITS),
    pace: allowBlank(inputSchemas.createTimeSchema(PACE_LIMITS_S100)),
    rest: allowBlank(inputSchemas.createTimeSchema(REST_LIMITS_S)),
  });

  return z
    .transform((values: StepFormValues): unknown => values)
    .pipe(
      z.discriminatedUnion('kind', [
        z.object({ kind: z.literal('rest'), duration }),
        z.discriminatedUnion('target', [
          swimFields.extend({ target: z.literal('distance'), distance }),
          swimFields.extend({ target: z.literal('time'), duration }),
        ]),
      ]),
    )
    .transform((fields): Step => {
      if (fields.kind === 'rest') return createRestStep(fields.duration);
      const { kind, target, style, repeats, pace, rest } = fields;
      const value = fields.target === 'distance' ? fields.distance : fields.duration;
      const restDurationS = rest === 0 ? null : rest;
      return { kind, target, value, style, paceS100: pace, repeats, restDurationS };
    });
}
