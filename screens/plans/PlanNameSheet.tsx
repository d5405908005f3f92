import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useFormatters } from '../../context/FormatterContext';
import { MAX_PLAN_NAME_LENGTH, type PlanKind } from '../../domain/plans';
import { createFormResolver } from '../../utils/createFormResolver';

interface PlanNameSheetProps {
  kind: PlanKind;
  name: string;
  onChange: (name: string) => void;
  onClose: () => void;
}

export function PlanNameSheet({ kind, name, onChange, onClose }: PlanNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { inputSchemas } = useFormatters();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name },
    resolver: createFormResolver(
      v.object({ name: inputSchemas.createNameSchema(1, MAX_PLAN_NAME_LENGTH) }),
    ),
  });

  const submitName = handleSubmit((values) => {
    if (values.name !== name) onChange(values.name);
    onClose();
  });

  return (
    <BottomSheet
      title={t(`${kind}.editor.rename`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submitName} />}
    >
      <TextField
        control={control}
        name="name"
        label={t(`${kind}.editor.name`)}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </BottomSheet>
  );
}
