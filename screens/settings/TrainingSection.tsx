import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';

import { SettingsSection } from './SettingsSection';
import { useUpdateSettings } from './useUpdateSettings';
import { WeeklyGoalSheet } from './WeeklyGoalSheet';
import { WeightSheet } from './WeightSheet';

export function TrainingSection(): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const { homeChart, weeklyGoalM, weightKg, weightUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<'weight' | 'goal' | null>(null);

  return (
    <>
      <SettingsSection title={t('settings.sections.training')}>
        <ListRow
          icon="scale-outline"
          title={t('settings.weight.title')}
          value={
            weightKg === null ? t('settings.notSet') : quantities.formatWeight(weightKg, weightUnit)
          }
          onPress={() => setOpenSheet('weight')}
        />
        <ListRow
          icon="flag-outline"
          title={t('settings.weeklyGoal.title')}
          value={
            weeklyGoalM === null
              ? t('settings.notSet')
              : quantities.formatTotalDistance(weeklyGoalM)
          }
          onPress={() => setOpenSheet('goal')}
        />
        <ListRow
          icon="bar-chart-outline"
          title={t('settings.homeChart')}
          trailing={
            <Toggle
              label={t('settings.homeChart')}
              isOn={homeChart}
              onChange={(isOn) => updateSettings({ homeChart: isOn })}
            />
          }
        />
      </SettingsSection>
      {openSheet === 'weight' && <WeightSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'goal' && <WeeklyGoalSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
