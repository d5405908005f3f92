import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettings } from '../../context/AccountContext';
import { useFormatters } from '../../context/FormatterContext';
import { WEIGHT_LIMITS } from '../../domain/settings';
import { convertFromKilograms, convertToKilograms } from '../../domain/units';
import { allowBlank } from '../../utils/InputSchemas';

import { SettingSheet } from './SettingSheet';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function WeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas, quantities } = useFormatters();
  const { weightKg, weightUnit } = useSettings();
  const [unit, setUnit] = useState(weightUnit);

  const schema = v.pipe(
    allowBlank(inputSchemas.createNumberSchema(WEIGHT_LIMITS[unit])),
    v.transform((weight) => ({
      weightKg: weight === null ? null : convertToKilograms(weight, unit),
      weightUnit: unit,
    })),
  );

  return (
    <SettingSheet
      title={t('settings.weight.title')}
      initialText={
        weightKg === null
          ? ''
          : quantities.formatPlainNumber(convertFromKilograms(weightKg, unit), 1)
      }
      schema={schema}
      field={{
        label: t('settings.weight.label'),
        hint: t('settings.weight.hint'),
        inputMode: 'decimal',
        unit,
      }}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('settings.units.title')}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />
    </SettingSheet>
  );
}
