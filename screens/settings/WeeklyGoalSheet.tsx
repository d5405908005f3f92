import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { WEEKLY_GOAL_LIMITS } from '../../domain/settings';
import { convertFromMetres, convertToMetres } from '../../domain/units';
import { allowBlank } from '../../utils/InputSchemas';

import { SettingSheet } from './SettingSheet';

export function WeeklyGoalSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas, quantities } = useFormatters();
  const { units, weeklyGoalM } = useSettings();
  const unit = units === 'metric' ? 'km' : 'yd';
  const limits = WEEKLY_GOAL_LIMITS[unit];

  const initialText =
    weeklyGoalM === null
      ? ''
      : quantities.formatPlainNumber(convertFromMetres(weeklyGoalM, unit), limits.fractionDigits);
  const schema = v.pipe(
    allowBlank(inputSchemas.createNumberSchema(limits)),
    v.transform((goal) => ({
      weeklyGoalM: goal === null ? null : convertToMetres(goal, unit),
    })),
  );

  return (
    <SettingSheet
      title={t('settings.weeklyGoal.title')}
      initialText={initialText}
      schema={schema}
      field={{
        label: t('settings.weeklyGoal.label'),
        hint: t('settings.weeklyGoal.hint'),
        inputMode: 'decimal',
        unit,
      }}
      onClose={onClose}
    />
  );
}
