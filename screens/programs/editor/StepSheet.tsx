import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { useFormatters } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import type { Step } from '../../../domain/entities';
import type { StepEntry } from '../../../domain/programs/stepEdits';
import { createFormResolver } from '../../../utils/createFormResolver';

import { StepActions } from './StepActions';
import { StepFields } from './StepFields';
import { createFormValues, createStepSchema } from './stepForm';
import type { ProgramDraft } from './useProgramDraft';

interface StepSheetProps {
  draft: ProgramDraft;
  /** An entry that `draft` does not have is appended on submission. */
  entry: StepEntry;
  onClose: () => void;
}

export function StepSheet({ draft, entry, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { inputSchemas, quantities } = useFormatters();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: createFormValues(entry.step, quantities),
    resolver: createFormResolver(createStepSchema(inputSchemas)),
  });
  const stepCount = draft.entries.length;
  const index = draft.entries.findIndex(({ key }) => key === entry.key);
  const isNew = index === -1;

  function applyStep(step: Step): void {
    if (isNew || formState.isDirty) {
      draft.editSteps({ kind: 'upsert', entry: { key: entry.key, step }, index: stepCount });
    }
    onClose();
  }

  function duplicateStep(step: Step): void {
    applyStep(step);
    draft.editSteps({ kind: 'upsert', entry: { key: generateId(), step }, index: index + 1 });
  }

  return (
    <BottomSheet
      title={
        isNew
          ? t('programs.form.newTitle')
          : t('programs.form.title', { number: index + 1, stepCount })
      }
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          {!isNew && (
            <StepActions
              draft={draft}
              entry={entry}
              index={index}
              onDuplicate={handleSubmit(duplicateStep)}
              onDeleted={onClose}
            />
          )}
          <Button
            label={isNew ? t('programs.form.add') : t('common.done')}
            onPress={handleSubmit(applyStep)}
            style={styles.submitButton}
          />
        </View>
      }
    >
      <StepFields control={control} unit={draft.content.distanceUnit} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  submitButton: { flexGrow: 1, paddingHorizontal: 8 },
});
