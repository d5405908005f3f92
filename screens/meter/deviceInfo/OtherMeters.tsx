import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useToast } from '../../../components/useToast';
import { useAccountData } from '../../../context/AccountContext';
import { useConnection } from '../../../context/useMeterStores';
import type { Meter } from '../../../domain/entities';
import { selectPairedMeters } from '../../../stores/meter/selectors';

export function OtherMeters({ activeSerial }: { activeSerial: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGuarded = useGuardedAction();
  const showToast = useToast();
  const meters = useAccountData(useShallow(selectPairedMeters));
  const switchMeter = useConnection((state) => state.switchMeter);

  async function activateMeter({ serial, name }: Meter): Promise<void> {
    if (!(await runGuarded(() => switchMeter(serial)))) return;
    showToast({ tone: 'success', title: t('meter.device.switched', { name }) });
  }

  return (
    <RowGroup>
      {meters
        .filter(({ serial }) => serial !== activeSerial)
        .map((meter) => (
          <ListRow
            key={meter.serial}
            icon="swap-horizontal"
            title={t('meter.device.switch', { name: meter.name })}
            subtitle={t(`meter.models.${meter.model}`)}
            trailing={null}
            onPress={() => activateMeter(meter)}
          />
        ))}
      <ListRow
        icon="bluetooth"
        title={t('settings.meter.pairAnother')}
        onPress={() => navigation.navigate('PairMeter')}
      />
    </RowGroup>
  );
}
