import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { useAccount } from '../../../context/AccountContext';
import { useFormatters } from '../../../context/FormatterContext';

import { TransferFailureSheet } from './TransferFailureSheet';
import type { MeterTransfer } from './useMeterTransfer';

interface SendToMeterButtonProps extends Partial<Omit<ComponentProps<typeof Button>, 'isBusy'>> {
  transfer: MeterTransfer;
  onPress: () => void;
}

/** Shows the progress of `transfer` as its label, and a failure in a sheet. */
export function SendToMeterButton({
  transfer,
  label,
  style,
  ...buttonProps
}: SendToMeterButtonProps): ReactNode {
  const { t } = useTranslation();
  const { quantities } = useFormatters();
  const progress = useStore(useAccount().meter.transferStore, (state) => state.progress);
  const isRunning = transfer.attempt.kind === 'running';

  function getLabel(): string {
    if (!isRunning) return label ?? t('meter.transfer.send');
    if (progress?.phase !== 'sending') return t('meter.status.connecting');
    return t('meter.transfer.sending', { percent: quantities.formatPercent(progress.fraction) });
  }

  return (
    <>
      <Button
        icon="bluetooth"
        {...buttonProps}
        label={getLabel()}
        isBusy={isRunning}
        style={[style, isRunning && styles.running]}
      />
      <TransferFailureSheet transfer={transfer} />
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the progress labels on one line in a button that shares its row at 320 pt.
  running: { paddingHorizontal: 6 },
});
