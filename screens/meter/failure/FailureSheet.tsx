import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Ripples } from '../../../components/Ripples';
import { Text } from '../../../components/Text';
import type { MeterFailure } from '../../../stores/meter/meterFailure';

import { useBluetoothRecovery } from './useBluetoothRecovery';
import { useFailureNotice } from './useFailureNotice';

interface FailureSheetProps {
  failure: MeterFailure;
  /** Restarts the operation, which must clear `failure` and so unmount the sheet. */
  onRetry: () => void;
  onClose: () => void;
}

export function FailureSheet({ failure, onRetry, onClose }: FailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { icon, title, message, action } = useFailureNotice(failure, onRetry);
  useBluetoothRecovery(failure, onRetry);

  function runAction(): void {
    // The sheet stays mounted during a visit to system settings, so that it can retry on return.
    if (!action || failure !== 'bluetooth_unavailable') onClose();
    action?.onPress();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={action?.label ?? t('common.done')} onPress={runAction} />}
    >
      <Ripples size={132}>
        <Icon name={icon} size={34} color="accent" />
      </Ripples>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </BottomSheet>
  );
}
