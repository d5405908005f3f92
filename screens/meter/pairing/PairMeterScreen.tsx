import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAccount } from '../../../context/AccountContext';
import { useBluetoothNotice } from '../failure/useBluetoothNotice';

import { PairedActions } from './PairedActions';
import { PairedMeter } from './PairedMeter';
import { ScanActions } from './ScanActions';
import { ScanResults } from './ScanResults';

export function PairMeterScreen(): ReactNode {
  const { t } = useTranslation();
  const { scanStore, pairingStore } = useAccount().meter;
  const status = useStore(pairingStore, (state) => state.status);
  const bluetoothNotice = useBluetoothNotice();

  useEffect(() => {
    const stopScan = scanStore.getState().startScan();
    return () => {
      stopScan();
      pairingStore.getState().resetPairing();
    };
  }, [pairingStore, scanStore]);

  const header = <StackHeader title={t('meter.pairing.title')} />;
  if (status.kind === 'paired') {
    return (
      <Screen header={header} footer={<PairedActions />}>
        <PairedMeter meter={status.meter} />
      </Screen>
    );
  }
  if (bluetoothNotice) {
    return (
      <Screen header={header}>
        <EmptyState {...bluetoothNotice} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ScanActions />}>
      <ScanResults />
    </Screen>
  );
}
