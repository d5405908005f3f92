import { type CourseContent, isSameCourseContent } from '../../../domain/courses/content';
import { applyWaypointEdit, type WaypointEdit } from '../../../domain/courses/waypointEdits';
import type { Coordinate } from '../../../domain/entities';
import { findUnusedName } from '../../../domain/plans';
import { saveCourse, selectCourses } from '../../../stores/courses';
import { type PlanAdapter, type PlanDraft, usePlanDraft } from '../../plans/usePlanDraft';

export interface CourseDraft extends PlanDraft, CourseContent {
  canUndo: boolean;
  renameCourse: (name: string) => void;
  editWaypoints: (edit: WaypointEdit) => void;
  undoEdit: () => void;
}

interface CourseChanges {
  name: string;
  /** The waypoints after each unsaved edit. */
  undoStack: Coordinate[][];
}

const COURSE_ADAPTER: PlanAdapter<CourseContent, CourseChanges> = {
  selectPlan: (data, id) => data.courses[id],
  createBlankContent: (data, t) => ({
    name: findUnusedName(selectCourses(data), (number) => t('courses.defaultName', { number })),
    waypoints: [],
  }),
  applyChanges: (base, changes) => ({
    name: changes.name ?? base.name,
    waypoints: changes.undoStack?.at(-1) ?? base.waypoints,
  }),
  isSameContent: isSameCourseContent,
  saveContent: saveCourse,
};

export function useCourseDraft(openedId: string | undefined): CourseDraft {
  const { changes, updateChanges, ...draft } = usePlanDraft(COURSE_ADAPTER, openedId);

  return {
    ...draft,
    ...draft.content,
    canUndo: Boolean(changes.undoStack?.length),
    renameCourse: (name) => updateChanges(() => ({ name })),
    editWaypoints: (edit) =>
      updateChanges(({ undoStack = [] }, base) => ({
        undoStack: [...undoStack, applyWaypointEdit(undoStack.at(-1) ?? base.waypoints, edit)],
      })),
    undoEdit: () => updateChanges(({ undoStack = [] }) => ({ undoStack: undoStack.slice(0, -1) })),
  };
}
