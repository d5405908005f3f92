import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSettings } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';
import { SIZES } from '../../../context/theme';
import { calculateCourseDistanceM } from '../../../domain/courses/distances';
import { MAX_WAYPOINT_COUNT } from '../../../domain/courses/limits';
import type { TransferStatus } from '../../../domain/meter/transfers';
import { getDistanceUnit } from '../../../domain/units';

import type { CourseDraft } from './useCourseDraft';

interface CourseOverviewProps {
  draft: CourseDraft;
  status: TransferStatus['kind'];
  onRename: () => void;
}

/** The draft's name, status, waypoint count and live distance. */
export function CourseOverview({ draft, status, onRename }: CourseOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const unit = getDistanceUnit(useSettings().units);
  const distanceM = calculateCourseDistanceM(draft.waypoints);
  const isUnsaved = draft.hasUnsavedChanges || draft.recordState === 'deleted';

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('courses.editor.rename')}
        onPress={onRename}
        style={styles.texts}
      >
        <View style={styles.nameRow}>
          <Text variant="section" numberOfLines={1} style={styles.name}>
            {draft.name}
          </Text>
          <Icon name="pencil" size={15} color="textSecondary" />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('courses.editor.summary', {
            status: isUnsaved ? t('plans.status.unsaved') : t(`courses.status.${status}`),
            waypointCount: draft.waypoints.length,
            max: MAX_WAYPOINT_COUNT,
          })}
        </Text>
      </Touchable>
      <View aria-live="polite" style={styles.distance}>
        <Quantity variant="tabTitle" value={quantities.formatDistanceParts(distanceM, unit)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 8, paddingTop: 6 },
  texts: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  nameRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  name: { flexShrink: 1 },
  distance: { maxWidth: '55%' },
});
