import type { ReactNode } from 'react';

import type { MeterTransfer } from './useMeterTransfer';
import { FailureSheet } from '../failure/FailureSheet';

/** Empty until `transfer` fails. */
export function TransferFailureSheet({ transfer }: { transfer: MeterTransfer }): ReactNode {
  const { attempt, startTransfer, dismissFailure } = transfer;

  if (attempt.kind !== 'failed') return null;
  return (
    <FailureSheet
      failure={attempt.failure}
      onRetry={() => startTransfer(attempt.request)}
      onClose={dismissFailure}
    />
  );
}
