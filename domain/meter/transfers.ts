import type { Transfer } from '../entities';

/** `changed` means that the meter holds another version than the phone. */
export type TransferStatus = { kind: 'not_sent' } | { kind: 'sent' | 'changed'; sentAt: string };

/** `updatedAt` is that of the record's current version. */
export function getTransferStatus(
  transfer: Transfer | undefined,
  updatedAt: string,
): TransferStatus {
  if (!transfer?.sentAt) return { kind: 'not_sent' };

  const kind = transfer.recordUpdatedAt === updatedAt ? 'sent' : 'changed';
  return { kind, sentAt: transfer.sentAt };
}

/** The transfers of `kind` whose record is on the meter with `serial` now. */
export function listLiveTransfers(
  transfersById: Record<string, Transfer>,
  serial: string,
  kind: Transfer['kind'],
): Transfer[] {
  return Object.values(transfersById).filter(
    (transfer) => transfer.serial === serial && transfer.kind === kind && transfer.sentAt !== null,
  );
}
