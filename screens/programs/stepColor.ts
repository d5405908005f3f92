import type { ColorName } from '../../context/theme';
import type { Step } from '../../domain/entities';

export function getStepColor(step: Step): ColorName {
  return step.kind === 'rest' ? 'inactive' : step.style;
}
