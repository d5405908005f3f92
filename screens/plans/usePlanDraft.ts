import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../components/useGuardedAction';
import { useAccount, useAccountData } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { Plan } from '../../domain/plans';
import type { AccountData } from '../../services/storage/AccountData';
import type { LocalDatabase } from '../../services/storage/LocalDatabase';

/** How an editor reads, changes and saves one kind of plan. `Content` is its editable fields. */
export interface PlanAdapter<Content, Changes> {
  selectPlan: (data: AccountData, id: string) => (Content & Pick<Plan, 'deleted'>) | undefined;
  /** Runs once, when the editor opens. */
  createBlankContent: (data: AccountData, t: TFunction) => Content;
  applyChanges: (base: Content, changes: Partial<Changes>) => Content;
  isSameContent: (first: Content, second: Content) => boolean;
  saveContent: (database: LocalDatabase, id: string, content: Content) => Promise<void>;
}

export interface PlanDraft<Content = unknown> {
  /** The ID that saving writes to. A deleted plan is saved under a new one. */
  id: string;
  content: Content;
  recordState: 'new' | 'live' | 'deleted';
  hasUnsavedChanges: boolean;
  /** Another phone changed the plan after the user's first unsaved edit. */
  hasConflict: boolean;
  discardChanges: () => void;
  /** Resolves to true once the stored plan matches the draft. */
  saveDraft: () => Promise<boolean>;
}

type ChangesUpdater<Content, Changes> = (
  changes: Partial<Changes>,
  base: Content,
) => Partial<Changes>;

interface EditablePlanDraft<Content, Changes> extends PlanDraft<Content> {
  changes: Partial<Changes>;
  /** Merges the result of `createUpdate` into `changes`. */
  updateChanges: (createUpdate: ChangesUpdater<Content, Changes>) => void;
}

interface PendingEdit<Content, Changes> {
  /** The stored content at the first change. */
  original: Content;
  changes: Partial<Changes>;
}

/** Holds only the user's changes, so a field that they have not touched follows the stored plan. */
export function usePlanDraft<Content, Changes>(
  adapter: PlanAdapter<Content, Changes>,
  openedId: string | undefined,
): EditablePlanDraft<Content, Changes> {
  const { id, recordState, base, readBase, saveContent } = usePlanRecord(adapter, openedId);
  const [edit, setEdit] = useState<PendingEdit<Content, Changes> | null>(null);
  const { original, changes } = resolveEdit(adapter, edit, base);
  const content = adapter.applyChanges(base, changes);
  const hasUnsavedChanges = !adapter.isSameContent(content, base);

  function updateChanges(createUpdate: ChangesUpdater<Content, Changes>): void {
    const latestBase = readBase();
    setEdit((current) => {
      const latest = resolveEdit(adapter, current, latestBase);
      const update = createUpdate(latest.changes, latestBase);
      return { ...latest, changes: { ...latest.changes, ...update } };
    });
  }

  async function saveDraft(): Promise<boolean> {
    if (recordState === 'live' && !hasUnsavedChanges) return true;
    if (!(await saveContent(content))) return false;
    // A change made during the write stays unsaved.
    setEdit((current) => (current && current !== edit ? { ...current, original: content } : null));
    return true;
  }

  return {
    id,
    content,
    changes,
    recordState,
    hasUnsavedChanges,
    hasConflict: hasUnsavedChanges && !adapter.isSameContent(original, base),
    updateChanges,
    discardChanges: () => setEdit(null),
    saveDraft,
  };
}

/** Starts again from `base` if there is no `edit`, or if it is reverted and `base` has changed. */
function resolveEdit<Content, Changes>(
  { applyChanges, isSameContent }: PlanAdapter<Content, Changes>,
  edit: PendingEdit<Content, Changes> | null,
  base: Content,
): PendingEdit<Content, Changes> {
  const emptyEdit = { original: base, changes: {} };
  if (!edit) return emptyEdit;
  const isReverted = isSameContent(applyChanges(edit.original, edit.changes), edit.original);
  return isReverted && !isSameContent(edit.original, base) ? emptyEdit : edit;
}

interface PlanRecord<Content> extends Pick<PlanDraft, 'id' | 'recordState'> {
  /** The stored content, or the blank content of a new plan. */
  base: Content;
  /** The latest `base`, for a callback that outlives its render, such as a toast's Undo. */
  readBase: () => Content;
  /** Resolves to false after showing a failure. */
  saveContent: (content: Content) => Promise<boolean>;
}

function usePlanRecord<Content, Changes>(
  adapter: PlanAdapter<Content, Changes>,
  openedId: string | undefined,
): PlanRecord<Content> {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { generateId } = useServices();
  const runAction = useGuardedAction();
  const [blankContent] = useState(() => adapter.createBlankContent(database.cache.getState(), t));
  const [unusedId, setUnusedId] = useState(generateId);
  const [storedId, setStoredId] = useState(openedId ?? unusedId);
  const stored = useAccountData((data) => adapter.selectPlan(data, storedId));
  const recordState = getRecordState(stored);
  const id = recordState === 'deleted' ? unusedId : storedId;
  const base = stored ?? blankContent;

  async function saveContent(content: Content): Promise<boolean> {
    if (!(await runAction(() => adapter.saveContent(database, id, content)))) return false;
    setStoredId(id);
    setUnusedId(generateId());
    return true;
  }

  return {
    id,
    recordState,
    base,
    readBase: () => adapter.selectPlan(database.cache.getState(), id) ?? base,
    saveContent,
  };
}

function getRecordState(stored: Pick<Plan, 'deleted'> | undefined): PlanDraft['recordState'] {
  if (!stored) return 'new';
  return stored.deleted ? 'deleted' : 'live';
}
