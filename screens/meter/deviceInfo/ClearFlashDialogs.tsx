import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ProgressBar } from '../../../components/ProgressBar';
import { useToast } from '../../../components/useToast';
import { useAccount } from '../../../context/AccountContext';
import { FailureSheet } from '../failure/FailureSheet';
import { ScanPulse } from '../pairing/ScanPulse';

import { ClearPlanList } from './ClearPlanList';
import { LossConfirmationSheet } from './LossConfirmationSheet';

/** The dialog or sheet for the current step of clearing the flash. */
export function ClearFlashDialogs({ meterName }: { meterName: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clearFlashStore } = useAccount().meter;
  const { status, prepareClear, confirmClear, dismissClear } = useStore(clearFlashStore);

  useEffect(() => () => dismissClear(), [dismissClear]);

  async function confirmStep(): Promise<void> {
    await confirmClear();
    if (clearFlashStore.getState().status.kind !== 'cleared') return;
    dismissClear();
    showToast({ tone: 'success', title: t('meter.clear.done') });
  }

  const callbacks = { onConfirm: confirmStep, onCancel: dismissClear };
  switch (status.kind) {
    case 'idle':
    case 'erasing':
    case 'cleared':
      return null;
    case 'preparing':
      // Not a dialog: Erase would appear at the position of Cancel, and could receive its tap.
      return (
        <BottomSheet
          title={t('meter.clear.preparing.title')}
          subtitle={t('meter.clear.preparing.message')}
          onClose={dismissClear}
          footer={<Button variant="secondary" label={t('common.cancel')} onPress={dismissClear} />}
        >
          <ScanPulse size={132} />
          <ProgressBar label={t('sync.progress')} fraction={status.fraction} />
        </BottomSheet>
      );
    case 'confirming':
      return (
        <Dialog
          isDestructive
          title={t('meter.clear.title', { name: meterName })}
          message={t('meter.clear.message')}
          confirmLabel={t('meter.clear.confirm')}
          {...callbacks}
        >
          <ClearPlanList plan={status.plan} />
        </Dialog>
      );
    case 'confirming_loss':
      return <LossConfirmationSheet workouts={status.plan.unreadableWorkouts} {...callbacks} />;
    case 'failed':
      return (
        <FailureSheet failure={status.failure} onRetry={prepareClear} onClose={dismissClear} />
      );
  }
}
