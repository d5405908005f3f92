import { useTranslation } from 'react-i18next';

import { useAccountData } from '../../../context/AccountContext';
import type { ProgramContent } from '../../../domain/programs/steps';
import { createTemplateSteps, type TemplateId } from '../../../domain/programs/templates';
import { selectDefaultProgramUnit } from '../../../stores/programs';

/** The template in the user's language and in the unit of their pool. */
export function useTemplate(templateId: TemplateId): ProgramContent {
  const { t } = useTranslation();
  const distanceUnit = useAccountData(selectDefaultProgramUnit);

  return {
    name: t(`programs.templates.${templateId}.name`),
    distanceUnit,
    steps: createTemplateSteps(templateId, distanceUnit),
  };
}
