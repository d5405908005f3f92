import type { ExportLink, Settings } from '../../domain/entities';
import {
  getRecordId,
  type RecordKind,
  type RecordTypes,
  type SyncedRecord,
} from '../../domain/records';
import type { User } from '../../services/api/authApi';

interface Row {
  kind: RecordKind;
  record: SyncedRecord;
  /** The server-assigned value that a cursor is compared with. */
  sequenceNumber: number;
}

/** One user's rows on the fake server. */
export class FakeAccount {
  /** The code in the last password reset mail, until it is used. */
  resetCode: string | null = null;
  exportLinks: ExportLink[] = [];

  private readonly rowsByKey = new Map<string, Row>();
  private readonly listeners = new Set<() => void>();
  private lastSequenceNumber = 0;

  constructor(
    readonly user: User,
    public password: string,
    settings: Settings,
  ) {
    this.writeRecords('settings', [settings]);
  }

  getRecord<Kind extends RecordKind>(kind: Kind, id: string): RecordTypes[Kind] | undefined {
    return this.rowsByKey.get(`${kind}/${id}`)?.record as RecordTypes[Kind] | undefined;
  }

  /** Includes tombstones. */
  listRecords<Kind extends RecordKind>(kind: Kind): RecordTypes[Kind][] {
    return selectRecords(this.listRowsAfter(0), kind);
  }

  listRowsAfter(sequenceNumber: number): Row[] {
    return [...this.rowsByKey.values()]
      .filter((row) => row.sequenceNumber > sequenceNumber)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  }

  /** Stores `records` whatever their version, advances the cursor and notifies live sockets. */
  writeRecords<Kind extends RecordKind>(kind: Kind, records: RecordTypes[Kind][]): void {
    for (const record of records) {
      this.lastSequenceNumber += 1;
      const row = { kind, record, sequenceNumber: this.lastSequenceNumber };
      this.rowsByKey.set(`${kind}/${getRecordId(kind, record)}`, row);
    }
    if (records.length > 0) this.notifyListeners();
  }

  writeExportLinks(exportLinks: ExportLink[]): void {
    this.exportLinks = exportLinks;
    this.notifyListeners();
  }

  subscribeToChanges(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}

export function selectRecords<Kind extends RecordKind>(
  rows: Row[],
  kind: Kind,
): RecordTypes[Kind][] {
  return rows.filter((row) => row.kind === kind).map(({ record }) => record as RecordTypes[Kind]);
}
