import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useToast } from '../../../components/useToast';
import { useServices } from '../../../context/ServicesContext';
import type { Coordinate } from '../../../domain/entities';

import { MapButton } from './MapButton';

const SETTINGS_PAGES = { permission_denied: 'app', unavailable: 'location' } as const;

export function LocateButton({
  onLocated,
}: {
  onLocated: (position: Coordinate) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { locationProvider, openSystemSettings } = useServices();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await locationProvider.getCurrentLocation().finally(() => setIsLocating(false));
    if (typeof result === 'object') {
      onLocated(result);
      return;
    }
    showToast({
      tone: 'error',
      title: t(`courses.locate.${result}`),
      action: {
        label: t('common.openSettings'),
        onPress: () => runAction(() => openSystemSettings(SETTINGS_PAGES[result])),
      },
    });
  }

  return (
    <MapButton
      icon="locate"
      label={t('courses.locate.button')}
      isBusy={isLocating}
      onPress={() => runAction(locateUser)}
    />
  );
}
