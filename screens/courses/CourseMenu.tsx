import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoursePublishing } from './useCoursePublishing';
import { ActionSheet, type MenuAction } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useToast } from '../../components/useToast';
import { useAccount } from '../../context/AccountContext';
import { deleteCourse } from '../../stores/courses';

interface CourseMenuProps {
  name: string;
  publishing: CoursePublishing;
  /** The screen's own actions, which come first. */
  actions: MenuAction[];
  /** False for a course that has never been saved. */
  canDelete?: boolean;
  onDeleted?: () => void;
}

export function CourseMenu({
  name,
  publishing,
  actions,
  canDelete = true,
  onDeleted,
}: CourseMenuProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useAccount();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const isPublished = publishing.status !== 'not_sent';

  async function confirmDeletion(): Promise<void> {
    setOverlay(null);
    if (!(await runAction(() => deleteCourse(database, publishing.courseId)))) return;
    showToast({ tone: 'success', title: t('courses.toasts.deleted') });
    onDeleted?.();
  }

  const menuActions = [...actions];
  if (isPublished) {
    menuActions.push({
      label: t('courses.menu.unpublish'),
      subtitle: t('courses.menu.unpublishHint'),
      icon: 'remove-circle-outline',
      onPress: publishing.unpublishCourse,
    });
  }
  if (canDelete) {
    menuActions.push({
      label: t('courses.menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('courses.menu.open', { name })}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet title={name} actions={menuActions} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'delete' && (
        <Dialog
          isDestructive
          title={t('courses.delete.title', { name })}
          message={isPublished ? t('courses.delete.publishedMessage') : t('courses.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
