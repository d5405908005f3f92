import type { Transfer } from '../entities';

export type TransferStatus =
  | { kind: 'not_sent' }
  | { kind: 'sent'; sentAt: string }
  /** The meter holds another version. `changeCount` is set if that version's values are known. */
  | { kind: 'changed'; sentAt: string; changeCount?: number };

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
