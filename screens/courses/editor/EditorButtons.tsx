import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import { SaveAndSendButtons } from '../../plans/SaveAndSendButtons';
import type { CoursePublishing } from '../useCoursePublishing';
import { useHasPoolOnlyMeter } from '../useHasPoolOnlyMeter';

import type { CourseDraft } from './useCourseDraft';

interface EditorButtonsProps {
  draft: CourseDraft;
  publishing: CoursePublishing;
}

export function EditorButtons({ draft, publishing }: EditorButtonsProps): ReactNode {
  const { t } = useTranslation();
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();

  return (
    <SaveAndSendButtons
      kind="courses"
      transfer={publishing.transfer}
      sendLabel={t('courses.publish')}
      canSave={draft.waypoints.length >= MIN_WAYPOINT_COUNT}
      canSend={!hasPoolOnlyMeter}
      saveDraft={draft.saveDraft}
      sendPlan={publishing.publishCourse}
    />
  );
}
