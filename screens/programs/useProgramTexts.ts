import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/FormatterContext';
import { estimateProgram } from '../../domain/programs/estimates';
import type { ProgramContent } from '../../domain/programs/steps';
import { SECONDS_PER_MINUTE } from '../../domain/units';
import type { QuantityPart } from '../../utils/QuantityFormatter';

import { useRecentPaces } from './useRecentPaces';

const NO_BREAK_SPACE = '\u00A0';

interface ProgramTexts {
  distanceParts: QuantityPart[];
  /** "about 33 min · 5 steps" */
  durationAndSteps: string;
  /** "1,800 m · about 33 min · 5 steps" */
  summary: string;
  /** "1,800 m · 33 min · 5 steps" */
  shortSummary: string;
}

export function useProgramTexts(program: ProgramContent): ProgramTexts {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const totals = estimateProgram(program, useRecentPaces());

  const prefix = totals.isDistanceEstimated ? '≈' : '';
  const distanceParts = [
    { value: prefix + quantities.formatNumber(totals.distance), unit: program.distanceUnit },
  ];
  const distance = quantities.joinParts(distanceParts);
  const duration = quantities.formatDuration(Math.max(totals.durationS, SECONDS_PER_MINUTE));
  const estimatedDuration = t('programs.estimatedDuration', { duration });
  const steps = t('programs.stepCount', { count: program.steps.length });

  return {
    distanceParts,
    durationAndSteps: joinFigures([estimatedDuration, steps]),
    summary: joinFigures([distance, estimatedDuration, steps]),
    shortSummary: joinFigures([distance, duration, steps]),
  };
}

/** The line can wrap only between two figures. */
function joinFigures(figures: string[]): string {
  return figures.map((figure) => figure.replaceAll(' ', NO_BREAK_SPACE)).join(' · ');
}
