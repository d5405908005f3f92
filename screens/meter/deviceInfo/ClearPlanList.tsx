import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useAccountData } from '../../../context/AccountContext';
import type { ClearPlan } from '../../../stores/meter/clearFlashStore';
import { selectNotBackedUpIds } from '../../../stores/meter/selectors';

/** What `plan` erases, grouped by where else it is stored. */
export function ClearPlanList({ plan }: { plan: ClearPlan }): ReactNode {
  const { t } = useTranslation();
  const { savedWorkoutIds, unreadableWorkouts, programCount, courseCount } = plan;
  const queuedCount = useAccountData((data) => selectNotBackedUpIds(data, savedWorkoutIds).length);
  const backedUpCount = savedWorkoutIds.length - queuedCount;

  return (
    <RowGroup>
      {unreadableWorkouts.length > 0 && (
        <ListRow
          leading={<Icon name="alert-circle" size={22} color="error" />}
          title={t('meter.clear.swims', { count: unreadableWorkouts.length })}
          subtitle={t('meter.clear.unreadable')}
        />
      )}
      {queuedCount > 0 && (
        <ListRow
          leading={<Icon name="cloud-offline" size={22} color="warning" />}
          title={t('meter.clear.swims', { count: queuedCount })}
          subtitle={t('meter.clear.notBackedUp')}
        />
      )}
      {backedUpCount > 0 && (
        <ListRow
          leading={<Icon name="cloud-done" size={22} color="success" />}
          title={t('meter.clear.swims', { count: backedUpCount })}
          subtitle={t('meter.clear.backedUp')}
        />
      )}
      {programCount > 0 && (
        <ListRow
          icon="list"
          title={t('meter.clear.programs', { count: programCount })}
          subtitle={t('meter.clear.canResend')}
        />
      )}
      {courseCount > 0 && (
        <ListRow
          icon="map-outline"
          title={t('meter.clear.courses', { count: courseCount })}
          subtitle={t('meter.clear.canResend')}
        />
      )}
    </RowGroup>
  );
}
