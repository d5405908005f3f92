import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { RecordDraft } from '../../domain/records';
import { createFormResolver } from '../../utils/createFormResolver';

import { useUpdateSettings } from './useUpdateSettings';

interface SettingSheetProps {
  title: string;
  initialText: string;
  /** Parses the typed text into changes of the settings record. */
  schema: v.GenericSchema<string, Partial<RecordDraft<'settings'>>>;
  field: Omit<TextFieldProps<never, never>, 'control' | 'name'>;
  onClose: () => void;
}

/** Edits one typed setting. */
export function SettingSheet({
  title,
  initialText,
  schema,
  field,
  onClose,
  children,
}: PropsWithChildren<SettingSheetProps>): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { control, formState, handleSubmit } = useForm({
    values: { setting: initialText },
    resetOptions: { keepDirtyValues: true },
    resolver: createFormResolver(v.object({ setting: schema })),
  });

  const saveSetting = handleSubmit(async ({ setting }) => {
    if (await updateSettings(setting)) onClose();
  });

  return (
    <BottomSheet
      title={title}
      hasUnsavedChanges={formState.dirtyFields.setting}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveSetting} />}
    >
      {children}
      <TextField
        control={control}
        name="setting"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveSetting()}
        {...field}
      />
    </BottomSheet>
  );
}
