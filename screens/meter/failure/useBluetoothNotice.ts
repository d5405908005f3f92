import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/Button';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useServices } from '../../../context/ServicesContext';
import { useBluetooth } from '../../../context/useMeterStores';

import type { Notice } from './Notice';

/** Explains why the phone cannot scan for meters. Null if it can, or if that is not known yet. */
export function useBluetoothNotice(): Notice | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const runGuarded = useGuardedAction();
  const bluetoothState = useBluetooth((state) => state.bluetoothState);
  const requestPermission = useBluetooth((state) => state.requestPermission);

  if (bluetoothState === 'ready' || bluetoothState === 'unknown') return null;

  function createSettingsAction(page: Parameters<typeof openSystemSettings>[0]): Action {
    return {
      label: t('common.openSettings'),
      onPress: () => runGuarded(() => openSystemSettings(page)),
    };
  }

  const texts = {
    title: t(`meter.bluetooth.${bluetoothState}.title`),
    message: t(`meter.bluetooth.${bluetoothState}.message`),
  };
  switch (bluetoothState) {
    case 'powered_off':
      return { ...texts, icon: 'bluetooth', action: createSettingsAction('bluetooth') };
    case 'permission_not_requested':
      return {
        ...texts,
        icon: 'bluetooth',
        action: { label: t('meter.bluetooth.continue'), onPress: requestPermission },
      };
    case 'permission_denied':
      return { ...texts, icon: 'lock-closed', action: createSettingsAction('app') };
    case 'location_off':
      return { ...texts, icon: 'location', action: createSettingsAction('location') };
    case 'unsupported':
      return { ...texts, icon: 'phone-portrait-outline' };
  }
}
