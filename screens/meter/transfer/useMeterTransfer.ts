import { useRef, useState } from 'react';

import { useToast } from '../../../components/useToast';
import { useAccount } from '../../../context/AccountContext';
import type { MeterFailure } from '../../../stores/meter/meterFailure';
import type { TransferOutcome, TransferState } from '../../../stores/meter/transferStore';

interface TransferRequest {
  /** Also runs for each retry. The outcome `cancelled` ends the transfer without a message. */
  sendRecord: (transfers: TransferState) => Promise<TransferOutcome>;
  /** The text of the toast that confirms the transfer. */
  successTitle: string;
  /** Replaces the default explanation of a FULL reply. */
  onFull?: () => void;
}

type TransferAttempt =
  | { kind: 'idle' }
  | { kind: 'running' }
  | { kind: 'failed'; failure: MeterFailure; request: TransferRequest };

export interface MeterTransfer {
  attempt: TransferAttempt;
  /** Ignored while a transfer is running. */
  startTransfer: (request: TransferRequest) => Promise<void>;
  dismissFailure: () => void;
}

/** Runs transfers to the active meter. `SendToMeterButton` shows their progress and failures. */
export function useMeterTransfer(): MeterTransfer {
  const { transferStore } = useAccount().meter;
  const showToast = useToast();
  const [attempt, setAttempt] = useState<TransferAttempt>({ kind: 'idle' });
  // The second tap of a double tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function startTransfer(request: TransferRequest): Promise<void> {
    if (isRunningRef.current) return;

    isRunningRef.current = true;
    setAttempt({ kind: 'running' });
    const outcome = await request.sendRecord(transferStore.getState()).finally(() => {
      isRunningRef.current = false;
      setAttempt({ kind: 'idle' });
    });
    reportOutcome(outcome, request);
  }

  function reportOutcome(outcome: TransferOutcome, request: TransferRequest): void {
    if (outcome === 'sent') {
      showToast({ tone: 'success', title: request.successTitle });
    } else if (outcome === 'full' && request.onFull) {
      request.onFull();
    } else if (outcome !== 'cancelled') {
      setAttempt({ kind: 'failed', failure: outcome, request });
    }
  }

  return { attempt, startTransfer, dismissFailure: () => setAttempt({ kind: 'idle' }) };
}
