import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/Chip';
import { PickerField } from '../../../components/PickerField';
import { RowGroup } from '../../../components/RowGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { STYLES } from '../../../domain/entities';
import { STEP_KINDS, STEP_TARGETS } from '../../../domain/programs/steps';

import type { StepControl } from './stepForm';

export function KindField({ control }: { control: StepControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'kind' }).field;

  return (
    <ChipGroup label={t('programs.form.kind')}>
      {STEP_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`programs.kinds.${kind}`)}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipGroup>
  );
}

export function TargetField({ control }: { control: StepControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'target' }).field;
  const options = STEP_TARGETS.map((target) => ({
    value: target,
    label: t(`programs.form.targets.${target}`),
  }));

  return (
    <SegmentedControl
      label={t('programs.form.target')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function StyleField({ control }: { control: StepControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'style' }).field;
  const options = STYLES.map((style) => ({ value: style, label: t(`common.styles.${style}`) }));

  return (
    <RowGroup>
      <PickerField
        label={t('common.figures.style')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
