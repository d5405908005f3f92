import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../../components/ActionSheet';
import { StackHeader } from '../../../components/StackHeader';
import { MIN_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import { canCloseLoop } from '../../../domain/courses/waypointEdits';
import { CourseMenu } from '../CourseMenu';
import type { CoursePublishing } from '../useCoursePublishing';

import type { CourseDraft } from './useCourseDraft';

interface EditorHeaderProps {
  draft: CourseDraft;
  publishing: CoursePublishing;
  onDeleted: () => void;
}

export function EditorHeader({ draft, publishing, onDeleted }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const actions: MenuAction[] = [
    {
      label: t('courses.menu.closeLoop'),
      icon: 'repeat',
      isDisabled: !canCloseLoop(draft.waypoints),
      onPress: () => draft.editWaypoints({ kind: 'close_loop' }),
    },
    {
      label: t('courses.menu.reverse'),
      icon: 'swap-horizontal',
      isDisabled: draft.waypoints.length < MIN_WAYPOINT_COUNT,
      onPress: () => draft.editWaypoints({ kind: 'reverse' }),
    },
  ];

  return (
    <StackHeader
      title={draft.recordState === 'new' ? t('courses.create') : t('courses.editor.title')}
    >
      <CourseMenu
        name={draft.name}
        publishing={publishing}
        actions={actions}
        onDeleted={onDeleted}
      />
    </StackHeader>
  );
}
