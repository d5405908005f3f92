import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import type { MeterFailure } from '../../../stores/meter/meterFailure';

import type { Notice } from './Notice';
import { useBluetoothNotice } from './useBluetoothNotice';

const FAILURE_ICONS: Record<MeterFailure, IconName> = {
  no_meter: 'bluetooth',
  bluetooth_unavailable: 'bluetooth',
  unreachable: 'search',
  link_dropped: 'unlink',
  no_reply: 'hourglass-outline',
  invalid_reply: 'alert-circle',
  full: 'hardware-chip-outline',
  unsupported: 'ban',
  cancelled: 'pause',
  storage_full: 'phone-portrait-outline',
  unexpected: 'alert-circle',
};

/** Explains `failure` and gives its next step, which is `onRetry` wherever a retry can succeed. */
export function useFailureNotice(failure: MeterFailure, onRetry?: () => void): Notice {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bluetoothNotice = useBluetoothNotice();

  if (failure === 'bluetooth_unavailable' && bluetoothNotice) return bluetoothNotice;

  function getAction(): Action | undefined {
    switch (failure) {
      case 'no_meter':
        return { label: t('meter.prompt.action'), onPress: () => navigation.navigate('PairMeter') };
      case 'full':
        return {
          label: t('meter.openDeviceInfo'),
          // A second instance of the screen would show every Clear flash dialog twice.
          onPress: () => navigation.navigate('DeviceInfo', undefined, { pop: true }),
        };
      case 'unsupported':
        return undefined;
      default:
        return onRetry && { label: t('common.retry'), onPress: onRetry };
    }
  }

  return {
    icon: FAILURE_ICONS[failure],
    title: t(`meter.failures.${failure}.title`),
    message: t(`meter.failures.${failure}.message`),
    action: getAction(),
  };
}
