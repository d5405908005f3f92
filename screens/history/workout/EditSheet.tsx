import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import type { Workout } from '../../../domain/entities';
import type { WorkoutEdit } from '../../../domain/workouts/workoutEdits';

import { useSaveEdit } from './useSaveEdit';

interface EditAction {
  label: string;
  /** The title of the toast that offers Undo. */
  successTitle: string;
  edit: WorkoutEdit;
  isDisabled?: boolean;
}

export interface WorkoutSheetProps {
  /** The version that the preview shows. The edit is refused if the stored one differs. */
  workout: Workout;
  onClose: () => void;
}

export interface EditSheetProps extends WorkoutSheetProps {
  title: string;
  subtitle?: string;
  /** Stays above the buttons, so that it does not move when the preview changes height. */
  control?: ReactNode;
  action: EditAction;
  secondaryAction?: EditAction;
}

/** Shows `children` as the preview of an edit, and saves the edit when the user confirms it. */
export function EditSheet({
  title,
  subtitle,
  workout,
  control,
  action,
  secondaryAction,
  onClose,
  children,
}: PropsWithChildren<EditSheetProps>): ReactNode {
  const saveEdit = useSaveEdit();
  const [isSaving, setIsSaving] = useState(false);

  async function runAction({ edit, successTitle }: EditAction): Promise<void> {
    setIsSaving(true);
    if (await saveEdit(workout, edit, successTitle)) onClose();
    else setIsSaving(false);
  }

  const footer = (
    <>
      {control}
      <Button
        label={action.label}
        isBusy={isSaving}
        isDisabled={action.isDisabled}
        onPress={() => runAction(action)}
      />
      {secondaryAction && (
        <Button
          variant="plain"
          label={secondaryAction.label}
          isDisabled={isSaving}
          onPress={() => runAction(secondaryAction)}
        />
      )}
    </>
  );

  return (
    <BottomSheet title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
      {children}
    </BottomSheet>
  );
}
