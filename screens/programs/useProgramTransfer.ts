import { useTranslation } from 'react-i18next';

import { type MeterTransfer, useMeterTransfer } from '../meter/transfer/useMeterTransfer';

interface ProgramTransfer {
  transfer: MeterTransfer;
  /** Sends the stored version. */
  sendProgram: () => Promise<void>;
}

export function useProgramTransfer(programId: string): ProgramTransfer {
  const { t } = useTranslation();
  const transfer = useMeterTransfer();

  function sendProgram(): Promise<void> {
    return transfer.startTransfer({
      sendRecord: (transfers) => transfers.sendProgram(programId),
      successTitle: t('programs.toasts.sent'),
    });
  }

  return { transfer, sendProgram };
}
