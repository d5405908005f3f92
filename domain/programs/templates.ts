import type { DistanceUnit, Step } from '../entities';
import { roundHalfUp } from '../rounding';
import { convertToMetres } from '../units';

import { createRestStep, createSwimStep } from './steps';

/** Paces are per 100 m. Beginners get none: their aim is to finish each repeat with good form. */
const TEMPLATE_STEPS = {
  firstLengths: [
    createSwimStep(4, 25, 'free', { kind: 'warmup', restDurationS: 30 }),
    createSwimStep(4, 50, 'free', { restDurationS: 40 }),
    createRestStep(60),
    createSwimStep(4, 25, 'back', { restDurationS: 30 }),
    createSwimStep(2, 50, 'free', { restDurationS: 40 }),
    createSwimStep(1, 100, 'breast', { kind: 'cooldown' }),
  ],
  goingFurther: [
    createSwimStep(2, 100, 'free', { kind: 'warmup', restDurationS: 30 }),
    createSwimStep(2, 50, 'breast', { restDurationS: 30 }),
    createSwimStep(3, 100, 'free', { restDurationS: 30 }),
    createRestStep(90),
    createSwimStep(1, 300, 'free', { restDurationS: 60 }),
    createSwimStep(1, 100, 'back', { kind: 'cooldown' }),
  ],
  pyramid: [
    createSwimStep(1, 300, 'free', { kind: 'warmup', restDurationS: 30 }),
    createSwimStep(4, 50, 'back', { restDurationS: 20 }),
    createSwimStep(2, 100, 'free', { paceS100: 118, restDurationS: 15 }),
    createSwimStep(1, 200, 'free', { paceS100: 120, restDurationS: 25 }),
    createSwimStep(1, 300, 'free', { paceS100: 124, restDurationS: 40 }),
    createSwimStep(1, 200, 'free', { paceS100: 116, restDurationS: 30 }),
    createSwimStep(2, 100, 'free', { paceS100: 110, restDurationS: 30 }),
    createSwimStep(1, 200, 'breast', { kind: 'cooldown' }),
  ],
  fourStrokes: [
    createSwimStep(1, 300, 'free', { kind: 'warmup', restDurationS: 30 }),
    createSwimStep(4, 50, 'fly', { restDurationS: 40 }),
    createSwimStep(3, 100, 'back', { paceS100: 130, restDurationS: 20 }),
    createSwimStep(3, 100, 'breast', { paceS100: 140, restDurationS: 20 }),
    createSwimStep(3, 100, 'free', { paceS100: 115, restDurationS: 20 }),
    createRestStep(60),
    createSwimStep(2, 200, 'mixed', { restDurationS: 45 }),
    createSwimStep(1, 200, 'free', { kind: 'cooldown' }),
  ],
  threshold: [
    createSwimStep(1, 600, 'free', { kind: 'warmup', restDurationS: 30 }),
    createSwimStep(4, 50, 'mixed', { restDurationS: 15 }),
    createSwimStep(5, 200, 'free', { paceS100: 94, restDurationS: 20 }),
    createRestStep(60),
    createSwimStep(8, 100, 'free', { paceS100: 90, restDurationS: 15 }),
    createSwimStep(1, 400, 'back', { kind: 'cooldown' }),
  ],
  raceSpeed: [
    createSwimStep(1, 600, 'free', { kind: 'warmup', restDurationS: 30 }),
    createSwimStep(4, 100, 'mixed', { restDurationS: 20 }),
    createSwimStep(8, 50, 'free', { paceS100: 74, restDurationS: 45 }),
    createSwimStep(1, 200, 'back', { restDurationS: 30 }),
    createSwimStep(4, 50, 'fly', { paceS100: 84, restDurationS: 60 }),
    createRestStep(120),
    createSwimStep(4, 100, 'free', { paceS100: 78, restDurationS: 120 }),
    createSwimStep(1, 300, 'free', { kind: 'cooldown' }),
  ],
};

export type TemplateId = keyof typeof TEMPLATE_STEPS;

export const TEMPLATE_GROUPS = [
  { level: 'beginner', templateIds: ['firstLengths', 'goingFurther'] },
  { level: 'intermediate', templateIds: ['pyramid', 'fourStrokes'] },
  { level: 'advanced', templateIds: ['threshold', 'raceSpeed'] },
] as const;

/** Distances keep their numbers in either unit. Paces are converted, to the whole second. */
export function createTemplateSteps(templateId: TemplateId, unit: DistanceUnit): Step[] {
  return TEMPLATE_STEPS[templateId].map((step) => ({
    ...step,
    paceS100: step.paceS100 === null ? null : roundHalfUp(step.paceS100 * convertToMetres(1, unit)),
  }));
}
