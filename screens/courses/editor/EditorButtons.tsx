import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CourseDraft } from './useCourseDraft';
import { Button } from '../../../components/Button';
import { useToast } from '../../../components/useToast';
import { MIN_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import { SendToMeterButton } from '../../meter/transfer/SendToMeterButton';
import type { CoursePublishing } from '../useCoursePublishing';
import { useHasPoolOnlyMeter } from '../useHasPoolOnlyMeter';

interface EditorButtonsProps {
  draft: CourseDraft;
  publishing: CoursePublishing;
}

export function EditorButtons({ draft, publishing }: EditorButtonsProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const hasPoolOnlyMeter = useHasPoolOnlyMeter();
  const isIncomplete = draft.waypoints.length < MIN_WAYPOINT_COUNT;

  async function saveCourse(): Promise<void> {
    if (await draft.saveDraft()) showToast({ tone: 'success', title: t('courses.toasts.saved') });
  }

  async function publishCourse(): Promise<void> {
    if (await draft.saveDraft()) await publishing.publishCourse();
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('common.save')}
        isDisabled={isIncomplete}
        onPress={saveCourse}
      />
      <SendToMeterButton
        transfer={publishing.transfer}
        label={t('courses.publish')}
        isDisabled={isIncomplete || hasPoolOnlyMeter}
        onPress={publishCourse}
        style={styles.publishButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, paddingTop: 4 },
  publishButton: { flex: 1 },
});
