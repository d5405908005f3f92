import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useToast } from '../../../components/useToast';
import { useConnection } from '../../../context/useMeterStores';
import type { Meter } from '../../../domain/entities';

export function ForgetMeterButton({ meter: { serial, name } }: { meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGuarded = useGuardedAction();
  const showToast = useToast();
  const forgetMeter = useConnection((state) => state.forgetMeter);
  const unsyncedCount = useConnection(
    (state) => state.newWorkoutCount + state.unreadableWorkoutCount,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmForget(): Promise<void> {
    setIsConfirming(false);
    if (!(await runGuarded(() => forgetMeter(serial)))) return;
    navigation.goBack();
    showToast({ tone: 'success', title: t('meter.forget.done', { name }) });
  }

  return (
    <>
      <Button
        variant="plain"
        label={t('meter.forget.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('meter.forget.title', { name })}
          message={t('meter.forget.message')}
          confirmLabel={t('meter.forget.confirm')}
          onConfirm={confirmForget}
          onCancel={() => setIsConfirming(false)}
        >
          {unsyncedCount > 0 && (
            <Banner icon="warning" title={t('meter.forget.unsynced', { count: unsyncedCount })} />
          )}
        </Dialog>
      )}
    </>
  );
}
