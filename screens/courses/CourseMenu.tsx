import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionSheet';
import { PlanMenu } from '../plans/PlanMenu';

import type { CoursePublishing } from './useCoursePublishing';

interface CourseMenuProps {
  name: string;
  publishing: CoursePublishing;
  /** The screen's own actions, which come first. */
  actions: MenuAction[];
  onDeleted?: () => void;
}

export function CourseMenu({ name, publishing, actions, onDeleted }: CourseMenuProps): ReactNode {
  const { t } = useTranslation();
  const isPublished = publishing.status !== 'not_sent';
  const unpublishAction: MenuAction = {
    label: t('courses.menu.unpublish'),
    subtitle: t('courses.menu.unpublishHint'),
    icon: 'remove-circle-outline',
    onPress: publishing.unpublishCourse,
  };

  return (
    <PlanMenu
      kind="courses"
      id={publishing.courseId}
      name={name}
      actions={isPublished ? [...actions, unpublishAction] : actions}
      deleteMessage={
        isPublished ? t('courses.delete.publishedMessage') : t('courses.delete.message')
      }
      onDeleted={onDeleted}
    />
  );
}
