import type { Step } from '../entities';

import { MAX_STEP_COUNT } from './limits';
import { serializeStep } from './steps';

/** Steps have no IDs, so the editor gives each a key that follows it through edits and moves. */
export interface StepEntry {
  key: string;
  step: Step;
}

export type StepEdit =
  /** Replaces the entry that has the same key, or else inserts `entry` at `index`. */
  | { kind: 'upsert'; entry: StepEntry; index: number }
  | { kind: 'move'; fromIndex: number; toIndex: number }
  | { kind: 'delete'; key: string };

/** A key includes the step's values, so an open form never overwrites another phone's new step. */
export function createStepEntries(steps: Step[]): StepEntry[] {
  return steps.map((step, index) => ({ key: `${index}/${serializeStep(step)}`, step }));
}

export function applyStepEdit(entries: StepEntry[], edit: StepEdit): StepEntry[] {
  switch (edit.kind) {
    case 'upsert':
      return upsertEntry(entries, edit.entry, edit.index);
    case 'move':
      return moveEntry(entries, edit.fromIndex, edit.toIndex);
    case 'delete':
      return entries.filter(({ key }) => key !== edit.key);
  }
}

function upsertEntry(entries: StepEntry[], entry: StepEntry, index: number): StepEntry[] {
  if (entries.some(({ key }) => key === entry.key)) {
    return entries.map((current) => (current.key === entry.key ? entry : current));
  }
  if (entries.length >= MAX_STEP_COUNT) return entries;
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

function moveEntry(entries: StepEntry[], fromIndex: number, toIndex: number): StepEntry[] {
  const reordered = [...entries];
  const movedEntries = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...movedEntries);
  return reordered;
}
