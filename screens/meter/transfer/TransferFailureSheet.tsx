import type { ReactNode } from 'react';

import { FailureSheet } from '../failure/FailureSheet';

import type { MeterTransfer } from './useMeterTransfer';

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
