import type { Control } from 'react-hook-form';
import * as v from 'valibot';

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

export function createStepSchema(
  inputSchemas: InputSchemas,
): v.GenericSchema<Partial<StepFormValues>, Step> {
  const duration = inputSchemas.createTimeSchema(DURATION_LIMITS_S);
  const distance = inputSchemas.createNumberSchema(DISTANCE_LIMITS);
  const swimFields = {
    kind: v.picklist(['warmup', 'swim', 'cooldown']),
    style: v.picklist(STYLES),
    repeats: inputSchemas.createNumberSchema(REPEAT_LIMITS),
    pace: allowBlank(inputSchemas.createTimeSchema(PACE_LIMITS_S100)),
    rest: allowBlank(inputSchemas.createTimeSchema(REST_LIMITS_S)),
  };

  return v.pipe(
    v.variant('kind', [
      v.object({ kind: v.literal('rest'), duration }),
      v.variant('target', [
        v.object({ ...swimFields, target: v.literal('distance'), distance }),
        v.object({ ...swimFields, target: v.literal('time'), duration }),
      ]),
    ]),
    v.transform((fields): Step => {
      if (fields.kind === 'rest') return createRestStep(fields.duration);
      const { kind, target, style, repeats, pace, rest } = fields;
      const value = fields.target === 'distance' ? fields.distance : fields.duration;
      const restDurationS = rest === 0 ? null : rest;
      return { kind, target, value, style, paceS100: pace, repeats, restDurationS };
    }),
  );
}
