import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MODE_ICONS } from '../../../components/modeIcons';
import { RowGroup } from '../../../components/RowGroup';
import { Toggle } from '../../../components/Toggle';
import { useFormatters } from '../../../context/FormatterContext';
import { useServices } from '../../../context/ServicesContext';
import { MS_PER_SECOND } from '../../../domain/units';
import { getZonedTime } from '../../../services/clock';
import type { ListedWorkout } from '../../../services/meter/requests';

interface LossConfirmationSheetProps {
  workouts: ListedWorkout[];
  onConfirm: () => void;
  onCancel: () => void;
}

/** The switch keeps a double tap on the first confirmation from also answering this one. */
export function LossConfirmationSheet({
  workouts,
  onConfirm,
  onCancel,
}: LossConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [hasConsented, setHasConsented] = useState(false);
  const consentLabel = t('meter.clear.loss.consent');

  return (
    <BottomSheet
      title={t('meter.clear.loss.title', { count: workouts.length })}
      subtitle={t('meter.clear.loss.message', { count: workouts.length })}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('meter.clear.loss.confirm')}
            isDisabled={!hasConsented}
            onPress={onConfirm}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <RowGroup>
        {workouts.map((workout) => (
          <UnreadableWorkoutRow key={workout.workoutId} workout={workout} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          title={consentLabel}
          trailing={<Toggle label={consentLabel} isOn={hasConsented} onChange={setHasConsented} />}
        />
      </RowGroup>
    </BottomSheet>
  );
}

function UnreadableWorkoutRow({ workout }: { workout: ListedWorkout }): ReactNode {
  const { t } = useTranslation();
  const { dates } = useFormatters();
  const { clock } = useServices();

  return (
    <ListRow
      leading={<IconTile icon={MODE_ICONS[workout.mode]} color="error" />}
      title={t(`workout.titles.${workout.mode}`)}
      subtitle={dates.formatDayAndTime(getZonedTime(clock, workout.startTs * MS_PER_SECOND))}
    />
  );
}
