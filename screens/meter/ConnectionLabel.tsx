import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DotLabel } from '../../components/DotLabel';
import { useFormatters } from '../../context/FormatterContext';
import type { ColorName, TextVariant } from '../../context/theme';
import { useConnection, useSync } from '../../context/useMeterStores';
import type { ConnectionStatus } from '../../domain/meter/connectionStatus';

import { useBluetoothNotice } from './failure/useBluetoothNotice';

const STATUS_COLORS: Record<ConnectionStatus, ColorName> = {
  disconnected: 'inactive',
  connecting: 'accent',
  searching: 'accent',
  connected: 'success',
  unreachable: 'inactive',
};

interface ConnectionLabelProps {
  /** Shown only while connected, when it is current. */
  batteryPct?: number;
  variant?: TextVariant;
}

/** The state of the link to the active meter. */
export function ConnectionLabel({ batteryPct, variant }: ConnectionLabelProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const bluetoothNotice = useBluetoothNotice();
  const status = useConnection((state) => state.status);
  // A covered screen stays mounted, and must not render again for every percent of a sync.
  const isFocused = useIsFocused();
  const syncPercent = useSync(({ phase, fraction }) =>
    isFocused && phase === 'downloading' ? quantities.formatPercent(fraction) : null,
  );

  function describeConnection(): { dotColor: ColorName; label: string } {
    if (syncPercent !== null) {
      return { dotColor: 'accent', label: t('meter.status.syncing', { percent: syncPercent }) };
    }
    if (status !== 'connected' && bluetoothNotice) {
      return { dotColor: 'warning', label: bluetoothNotice.title };
    }
    if (status === 'connected' && batteryPct !== undefined) {
      const percent = quantities.formatPercent(batteryPct / 100);
      return { dotColor: 'success', label: t('meter.status.withBattery', { percent }) };
    }
    return { dotColor: STATUS_COLORS[status], label: t(`meter.status.${status}`) };
  }

  return <DotLabel variant={variant} {...describeConnection()} />;
}
