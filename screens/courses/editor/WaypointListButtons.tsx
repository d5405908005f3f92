import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { canAddWaypoint } from '../../../domain/courses/waypointEdits';

import type { CourseDraft } from './useCourseDraft';

interface WaypointListButtonsProps {
  draft: CourseDraft;
  onAdd: () => void;
}

export function WaypointListButtons({ draft, onAdd }: WaypointListButtonsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="secondary"
        icon="add"
        label={t('courses.waypoints.add')}
        isDisabled={!canAddWaypoint(draft.waypoints)}
        onPress={onAdd}
        style={styles.addButton}
      />
      <IconButton
        isFilled
        icon="arrow-undo"
        label={t('common.undo')}
        isDisabled={!draft.canUndo}
        onPress={draft.undoEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8 },
  addButton: { flex: 1 },
});
