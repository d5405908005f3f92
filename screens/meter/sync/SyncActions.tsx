import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useSync } from '../../../context/useMeterStores';
import type { ScreenProps } from '../../../navigation/routes';
import type { MeterFailure } from '../../../stores/meter/meterFailure';
import { useBluetoothRecovery } from '../failure/useBluetoothRecovery';
import { useFailureNotice } from '../failure/useFailureNotice';

export function SyncActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Sync'>['navigation']>();
  const outcome = useSync((state) => state.outcome);
  const resumeSync = useSync((state) => state.resumeSync);
  const stopSync = useSync((state) => state.stopSync);

  switch (outcome) {
    case null:
      return <Button variant="secondary" label={t('sync.stop')} onPress={stopSync} />;
    case 'synced':
    case 'nothing_new':
      return (
        <>
          <Button label={t('common.done')} onPress={navigation.goBack} />
          <Button
            variant="plain"
            label={t('sync.openHistory')}
            onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
          />
        </>
      );
    case 'unreadable':
      return (
        <>
          <Button label={t('common.retry')} onPress={resumeSync} />
          <Button variant="plain" label={t('common.done')} onPress={navigation.goBack} />
        </>
      );
    case 'link_dropped':
    case 'cancelled':
      return <Button icon="sync" label={t('sync.resume')} onPress={resumeSync} />;
    default:
      return <FailureAction failure={outcome} onRetry={resumeSync} />;
  }
}

interface FailureActionProps {
  failure: MeterFailure;
  onRetry: () => void;
}

function FailureAction({ failure, onRetry }: FailureActionProps): ReactNode {
  const { action } = useFailureNotice(failure, onRetry);
  useBluetoothRecovery(failure, onRetry);

  return action && <Button {...action} />;
}
