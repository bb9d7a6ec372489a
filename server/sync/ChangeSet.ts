import {
  formatRecordKey,
  type StoredRecord,
  type StoredType,
  type ValueByType,
} from './storedRecords';

/** The records that one request reads and changes, in memory. It assigns the revisions. */
export class ChangeSet {
  private readonly recordByKey: Map<string, StoredRecord>;
  private readonly changedRecordByKey = new Map<string, StoredRecord>();
  private revision: number;

  constructor(storedRecords: StoredRecord[], accountRevision: number) {
    this.recordByKey = new Map(storedRecords.map((record) => [formatRecordKey(record), record]));
    this.revision = accountRevision;
  }

  get latestRevision(): number {
    return this.revision;
  }

  get nextRevision(): number {
    return this.revision + 1;
  }

  getValue<Type extends StoredType>(type: Type, id: string): ValueByType[Type] | undefined {
    return this.recordByKey.get(formatRecordKey({ type, id }))?.value as ValueByType[Type];
  }

  /** Pass the record's own `revision` for a change that other devices need not pull. */
  setValue<Type extends StoredType>(
    type: Type,
    id: string,
    value: ValueByType[Type],
    revision = this.nextRevision,
  ): void {
    const record = { type, id, revision, value };
    this.recordByKey.set(formatRecordKey(record), record);
    this.changedRecordByKey.set(formatRecordKey(record), record);
    this.revision = Math.max(this.revision, revision);
  }

  listChangedRecords(): StoredRecord[] {
    return [...this.changedRecordByKey.values()];
  }

  /** Returns the records with `cursor` < revision ≤ `lastRevision`, in revision order. */
  listRecordsBetween(cursor: number, lastRevision: number): StoredRecord[] {
    return [...this.recordByKey.values()]
      .filter(({ revision }) => revision > cursor && revision <= lastRevision)
      .sort((left, right) => left.revision - right.revision);
  }
}
