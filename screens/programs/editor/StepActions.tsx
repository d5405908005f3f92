import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../context/ServicesContext';
import { MAX_STEP_COUNT } from '../../../domain/programs/limits';
import type { StepEntry } from '../../../domain/programs/stepEdits';

import type { ProgramDraft } from './useProgramDraft';

interface StepActionsProps {
  draft: ProgramDraft;
  entry: StepEntry;
  index: number;
  onDuplicate: () => void;
  onDeleted: () => void;
}

/** A move leaves the sheet open, so that the user can repeat it. */
export function StepActions({
  draft,
  entry,
  index,
  onDuplicate,
  onDeleted,
}: StepActionsProps): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const showToast = useToast();
  const stepCount = draft.entries.length;

  function moveStep(toIndex: number): void {
    draft.editSteps({ kind: 'move', fromIndex: index, toIndex });
    AccessibilityInfo.announceForAccessibility(
      t('programs.form.title', { number: toIndex + 1, stepCount }),
    );
  }

  function deleteStep(): void {
    // A save before Undo can give the old key to an equal step.
    const restoredEntry = { key: generateId(), step: entry.step };
    draft.editSteps({ kind: 'delete', key: entry.key });
    onDeleted();
    showToast({
      tone: 'success',
      title: t('programs.toasts.stepDeleted', { number: index + 1 }),
      action: {
        label: t('common.undo'),
        onPress: () => draft.editSteps({ kind: 'upsert', entry: restoredEntry, index }),
      },
    });
  }

  return (
    <>
      <IconButton
        isFilled
        icon="trash-outline"
        color="error"
        label={t('programs.form.delete')}
        onPress={deleteStep}
      />
      <IconButton
        isFilled
        icon="copy-outline"
        label={t('programs.form.duplicate')}
        isDisabled={stepCount >= MAX_STEP_COUNT}
        onPress={onDuplicate}
      />
      <IconButton
        isFilled
        icon="arrow-up"
        label={t('programs.form.moveUp')}
        isDisabled={index === 0}
        onPress={() => moveStep(index - 1)}
      />
      <IconButton
        isFilled
        icon="arrow-down"
        label={t('programs.form.moveDown')}
        isDisabled={index === stepCount - 1}
        onPress={() => moveStep(index + 1)}
      />
    </>
  );
}
