import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useAccount, useAccountData } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { applyWaypointEdit, type WaypointEdit } from '../../../domain/courses/waypointEdits';
import type { Coordinate } from '../../../domain/entities';
import { findUnusedName } from '../../../domain/plans';
import { saveCourse, selectCourses } from '../../../stores/courses';

export interface CourseDraft {
  id: string;
  name: string;
  waypoints: Coordinate[];
  isStored: boolean;
  hasUnsavedChanges: boolean;
  canUndo: boolean;
  renameCourse: (name: string) => void;
  editWaypoints: (edit: WaypointEdit) => void;
  undoEdit: () => void;
  /** Resolves to true once the stored course matches the draft. */
  saveDraft: () => Promise<boolean>;
}

/** Holds only the user's changes, so a field that they have not touched follows the stored course. */
export function useCourseDraft(openedId: string | undefined): CourseDraft {
  const { t } = useTranslation();
  const { database } = useAccount();
  const runAction = useGuardedAction();
  const courses = useAccountData(useShallow(selectCourses));
  // Also used if another phone deletes the opened course, so that the changes can still be saved.
  const [newId] = useState(useServices().generateId);
  const [editedName, setEditedName] = useState<string | null>(null);
  const [undoStack, setUndoStack] = useState<Coordinate[][]>([]);

  const stored = useAccountData((data) => data.courses[newId] ?? data.courses[openedId ?? newId]);
  const isStored = stored?.deleted === false;
  const id = isStored ? stored.id : newId;
  const name =
    editedName ??
    stored?.name ??
    findUnusedName(courses, (number) => t('courses.defaultName', { number }));
  const waypoints = undoStack.at(-1) ?? stored?.waypoints ?? [];
  const hasUnsavedChanges = editedName !== null || undoStack.length > 0;

  async function saveDraft(): Promise<boolean> {
    if (isStored && !hasUnsavedChanges) return true;
    if (!(await runAction(() => saveCourse(database, { id, name, waypoints })))) return false;
    setEditedName(null);
    // An edit made during the write stays unsaved.
    setUndoStack((stack) => stack.slice(undoStack.length));
    return true;
  }

  return {
    id,
    name,
    waypoints,
    isStored,
    hasUnsavedChanges,
    canUndo: undoStack.length > 0,
    renameCourse: setEditedName,
    editWaypoints: (edit) =>
      setUndoStack((stack) => [...stack, applyWaypointEdit(stack.at(-1) ?? waypoints, edit)]),
    undoEdit: () => setUndoStack((stack) => stack.slice(0, -1)),
    saveDraft,
  };
}
