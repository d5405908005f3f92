import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormatters } from '../context/FormatterContext';
import { DISTANCE_UNITS } from '../domain/entities';
import type { Pool } from '../domain/laps/lapFigures';
import { POOL_LENGTH_PRESETS } from '../domain/pool';
import { createFormResolver } from '../utils/createFormResolver';

import { Card } from './Card';
import { Chip, ChipGroup } from './Chip';
import { SectionHeader } from './SectionHeader';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';

const UNIT_OPTIONS = DISTANCE_UNITS.map((unit) => ({ value: unit, label: unit }));
/** The first digit of a valid length is below the minimum, so its error waits for a pause. */
const ERROR_DELAY_MS = 600;

interface PoolLengthPickerProps {
  pool: Pool;
  onChange: (changes: Partial<Pool>) => void;
  /** False while the typed length is invalid, when `pool` still holds the last valid one. */
  onValidityChange: (isValid: boolean) => void;
}

export function PoolLengthPicker(props: PoolLengthPickerProps): ReactNode {
  const { pool, onChange, onValidityChange } = props;
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const isCustom = hasChosenCustom || !POOL_LENGTH_PRESETS.includes(pool.poolLength);

  function selectPreset(poolLength: number): void {
    setHasChosenCustom(false);
    onValidityChange(true);
    onChange({ poolLength });
  }

  function changeCustomLength(changes: Partial<Pool>): void {
    // The field must stay when a typed length passes through a preset, as 25.5 does.
    setHasChosenCustom(true);
    onChange(changes);
  }

  return (
    <Card>
      <SectionHeader title={t('common.poolLength.title')}>
        <SegmentedControl
          label={t('common.poolLength.unit')}
          options={UNIT_OPTIONS}
          value={pool.poolUnit}
          onChange={(poolUnit) => onChange({ poolUnit })}
        />
      </SectionHeader>
      <ChipGroup label={t('common.poolLength.title')}>
        {POOL_LENGTH_PRESETS.map((length) => (
          <Chip
            key={length}
            label={quantities.formatPoolLengthValue(length)}
            isSelected={!isCustom && length === pool.poolLength}
            onPress={() => selectPreset(length)}
          />
        ))}
        <Chip
          label={t('common.poolLength.other')}
          isSelected={isCustom}
          onPress={() => setHasChosenCustom(true)}
        />
      </ChipGroup>
      {isCustom && (
        <CustomLengthField {...props} onChange={changeCustomLength} autoFocus={hasChosenCustom} />
      )}
    </Card>
  );
}

function CustomLengthField({
  pool,
  onChange,
  onValidityChange,
  autoFocus,
}: PoolLengthPickerProps & { autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas, quantities } = useFormatters();
  const lengthSchema = inputSchemas.createPoolLengthSchema();
  const { control } = useForm({
    defaultValues: { poolLength: quantities.formatPlainNumber(pool.poolLength, 2) },
    delayError: ERROR_DELAY_MS,
    mode: 'onChange',
    resolver: createFormResolver(v.object({ poolLength: lengthSchema })),
  });

  function applyText(text: string): void {
    const result = v.safeParse(lengthSchema, text);
    onValidityChange(result.success);
    if (result.success) onChange({ poolLength: result.output });
  }

  return (
    <TextField
      control={control}
      name="poolLength"
      label={t('common.poolLength.custom')}
      unit={pool.poolUnit}
      inputMode="decimal"
      returnKeyType="done"
      autoFocus={autoFocus}
      selectTextOnFocus
      onChangeText={applyText}
    />
  );
}
