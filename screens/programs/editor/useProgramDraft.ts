import type { DistanceUnit } from '../../../domain/entities';
import { findUnusedName } from '../../../domain/plans';
import {
  applyStepEdit,
  createStepEntries,
  type StepEdit,
  type StepEntry,
} from '../../../domain/programs/stepEdits';
import { isSameProgramContent, type ProgramContent } from '../../../domain/programs/steps';
import { saveProgram, selectDefaultProgramUnit, selectPrograms } from '../../../stores/programs';
import { type PlanAdapter, type PlanDraft, usePlanDraft } from '../../plans/usePlanDraft';

export interface ProgramDraft extends PlanDraft<ProgramContent> {
  entries: StepEntry[];
  renameProgram: (name: string) => void;
  setDistanceUnit: (distanceUnit: DistanceUnit) => void;
  editSteps: (edit: StepEdit) => void;
}

interface ProgramChanges {
  name: string;
  distanceUnit: DistanceUnit;
  entries: StepEntry[];
}

const PROGRAM_ADAPTER: PlanAdapter<ProgramContent, ProgramChanges> = {
  selectPlan: (data, id) => data.programs[id],
  createBlankContent: (data, t) => ({
    name: findUnusedName(selectPrograms(data), (number) => t('programs.defaultName', { number })),
    distanceUnit: selectDefaultProgramUnit(data),
    steps: [],
  }),
  applyChanges: (base, changes) => ({
    name: changes.name ?? base.name,
    distanceUnit: changes.distanceUnit ?? base.distanceUnit,
    steps: changes.entries?.map(({ step }) => step) ?? base.steps,
  }),
  isSameContent: isSameProgramContent,
  saveContent: saveProgram,
};

export function useProgramDraft(openedId: string | undefined): ProgramDraft {
  const { changes, updateChanges, ...draft } = usePlanDraft(PROGRAM_ADAPTER, openedId);

  return {
    ...draft,
    entries: changes.entries ?? createStepEntries(draft.content.steps),
    renameProgram: (name) => updateChanges(() => ({ name })),
    setDistanceUnit: (distanceUnit) => updateChanges(() => ({ distanceUnit })),
    editSteps: (edit) =>
      updateChanges(({ entries }, base) => ({
        entries: applyStepEdit(entries ?? createStepEntries(base.steps), edit),
      })),
  };
}
