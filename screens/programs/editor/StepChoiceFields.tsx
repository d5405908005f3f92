import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StepControl } from './stepForm';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { STYLES } from '../../../domain/entities';
import { STEP_KINDS, STEP_TARGETS } from '../../../domain/programs/steps';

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

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" style={styles.label}>
        {t('common.figures.style')}
      </Text>
      <ChipGroup label={t('common.figures.style')}>
        {STYLES.map((style) => (
          <Chip
            key={style}
            label={t(`common.stylesShort.${style}`)}
            isSelected={style === value}
            onPress={() => onChange(style)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8, paddingBottom: 4 },
  label: { paddingHorizontal: 4 },
});
