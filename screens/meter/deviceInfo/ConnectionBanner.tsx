import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useConnection } from '../../../context/useMeterStores';
import { isLinkDown } from '../../../domain/meter/connectionStatus';

/** Empty while the meter is connected or connecting. */
export function ConnectionBanner({ onConnect }: { onConnect: () => void }): ReactNode {
  const { t } = useTranslation();
  const status = useConnection((state) => state.status);

  if (!isLinkDown(status)) return null;
  return (
    <Banner
      tone="accent"
      icon="time-outline"
      title={t('meter.device.lastKnown')}
      action={{ label: t('meter.device.connect'), onPress: onConnect }}
    />
  );
}
