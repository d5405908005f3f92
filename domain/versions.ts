/** The fields that decide a conflict. Timestamps are UTC with milliseconds, so they sort as text. */
export interface RecordVersion {
  updatedAt: string;
  deleted?: boolean;
}

export function isTombstone(record: RecordVersion): boolean {
  return record.deleted === true;
}

/** A tombstone is final. Between live copies the newest wins, and the server wins a tie. */
export function shouldAcceptRemote(
  local: RecordVersion | undefined,
  remote: RecordVersion,
): boolean {
  if (!local || isTombstone(remote)) return true;
  return !isTombstone(local) && remote.updatedAt >= local.updatedAt;
}

/** Later than the edited version even when the phone's clock is slow. */
export function getNextUpdatedAt(previous: RecordVersion | undefined, nowMs: number): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
