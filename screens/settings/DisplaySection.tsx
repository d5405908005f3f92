import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../../components/languageOptions';
import { PickerField } from '../../components/PickerField';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { useToday } from '../../context/TodayContext';
import { DAYS_PER_WEEK, getWeekStartDay } from '../../domain/calendar';
import { getWeightUnit } from '../../domain/units';

import { SettingsSection } from './SettingsSection';
import { useUpdateSettings } from './useUpdateSettings';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const today = useToday();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  const weekdayOptions = range(DAYS_PER_WEEK).map((weekday) => ({
    value: weekday,
    label: dates.formatDayTitle(getWeekStartDay(today, weekday), { weekday: 'long' }),
  }));

  return (
    <SettingsSection title={t('settings.sections.display')}>
      <PickerField
        icon="language-outline"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <PickerField
        icon="resize-outline"
        label={t('settings.units.title')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={settings.units}
        onChange={(units) => updateSettings({ units, weightUnit: getWeightUnit(units) })}
      />
      <PickerField
        icon="calendar-outline"
        label={t('settings.firstWeekday')}
        options={weekdayOptions}
        value={settings.firstWeekday}
        onChange={(firstWeekday) => updateSettings({ firstWeekday })}
      />
      <PickerField
        icon="contrast-outline"
        label={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </SettingsSection>
  );
}
