import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useAccount, useAccountData } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import type { DistanceUnit } from '../../../domain/entities';
import { findUnusedName } from '../../../domain/plans';
import {
  applyStepEdit,
  createStepEntries,
  type StepEdit,
  type StepEntry,
} from '../../../domain/programs/stepEdits';
import { isSameContent, type ProgramContent } from '../../../domain/programs/steps';
import { saveProgram, selectDefaultProgramUnit, selectPrograms } from '../../../stores/programs';

export interface ProgramDraft {
  /** The ID that saving writes to. */
  id: string;
  content: ProgramContent;
  entries: StepEntry[];
  isNew: boolean;
  /** Saving a deleted program creates a new one. */
  isDeleted: boolean;
  /** Another phone changed the program after the user's first unsaved edit. */
  hasConflict: boolean;
  hasUnsavedChanges: boolean;
  renameProgram: (name: string) => void;
  setDistanceUnit: (distanceUnit: DistanceUnit) => void;
  editSteps: (edit: StepEdit) => void;
  discardChanges: () => void;
  /** Resolves to true once the stored program matches the draft. */
  saveDraft: () => Promise<boolean>;
}

interface Changes {
  name?: string;
  distanceUnit?: DistanceUnit;
  entries?: StepEntry[];
  /** The stored program's `updatedAt` at the first edit. */
  baseUpdatedAt: string | undefined;
}

/** Holds only the user's changes, so a field that they have not touched follows the stored program. */
export function useProgramDraft(openedId: string | undefined): ProgramDraft {
  const { database } = useAccount();
  const runAction = useGuardedAction();
  const blankContent = useBlankContent();
  const [newId] = useState(useServices().generateId);
  const stored = useAccountData(({ programs }) => programs[newId] ?? programs[openedId ?? newId]);
  const [changes, setChanges] = useState<Changes | null>(null);

  const isLive = stored !== undefined && !stored.deleted;
  const id = isLive ? stored.id : newId;
  const base = stored ?? blankContent;
  const entries = changes?.entries ?? createStepEntries(base.steps);
  const content = {
    name: changes?.name ?? base.name,
    distanceUnit: changes?.distanceUnit ?? base.distanceUnit,
    steps: entries.map(({ step }) => step),
  };
  const hasUnsavedChanges = !isSameContent(content, base);

  function updateChanges(applyUpdate: (current: Changes) => Changes): void {
    setChanges((current) => applyUpdate(current ?? { baseUpdatedAt: stored?.updatedAt }));
  }

  async function saveDraft(): Promise<boolean> {
    if (isLive && !hasUnsavedChanges) return true;
    if (!(await runAction(() => saveProgram(database, id, content)))) return false;
    // An edit made during the write stays unsaved.
    setChanges((current) => (current === changes ? null : current));
    return true;
  }

  return {
    id,
    content,
    entries,
    isNew: stored === undefined,
    isDeleted: stored?.deleted === true,
    hasConflict: isLive && hasUnsavedChanges && stored.updatedAt !== changes?.baseUpdatedAt,
    hasUnsavedChanges,
    renameProgram: (name) => updateChanges((current) => ({ ...current, name })),
    setDistanceUnit: (distanceUnit) => updateChanges((current) => ({ ...current, distanceUnit })),
    editSteps: (edit) =>
      updateChanges((current) => ({
        ...current,
        entries: applyStepEdit(current.entries ?? entries, edit),
      })),
    discardChanges: () => setChanges(null),
    saveDraft,
  };
}

/** Fixed when the editor opens, so that pairing a meter cannot change the unit under typed steps. */
function useBlankContent(): ProgramContent {
  const { t } = useTranslation();
  const { database } = useAccount();
  const [content] = useState(() => {
    const data = database.cache.getState();
    return {
      name: findUnusedName(selectPrograms(data), (number) => t('programs.defaultName', { number })),
      distanceUnit: selectDefaultProgramUnit(data),
      steps: [],
    };
  });
  return content;
}
