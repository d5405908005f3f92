import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { useAccount } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useSync } from '../../../context/useMeterStores';

import { NewSwimList } from './NewSwimList';
import { SyncActions } from './SyncActions';
import { SyncList } from './SyncList';
import { useAutomaticResume } from './useAutomaticResume';

/** Opening the screen starts a sync, or joins the running one. Leaving it stops nothing. */
export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { syncStore } = useAccount().meter;
  const isSynced = useSync(({ outcome }) => outcome === 'synced');
  useAutomaticResume();

  // A layout effect, so that the previous sync's result is never painted.
  useLayoutEffect(() => {
    void syncStore.getState().startSync();
    return syncStore.subscribe(({ outcome }) => {
      if (outcome === 'synced') haptics.playSuccess();
    });
  }, [haptics, syncStore]);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('sync.title')} />}
      footer={<SyncActions />}
    >
      {isSynced ? <NewSwimList /> : <SyncList />}
    </Screen>
  );
}
