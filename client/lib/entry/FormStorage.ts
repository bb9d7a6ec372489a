import { deleteCapture } from '@/lib/capture';
import { createEntry, updateEntry, type LocalDatabase, type Reward } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import type { EntryFields } from '@shared/entry';
import { deleteAutosave, storeAutosave } from './autosaves';
import { listAiFields } from './draftFields';
import type { FormSetup } from './formSetup';
import type { EntryFormValues } from './formValues';

async function writeEntry(
  connection: SqlConnection,
  { entryId: id, original, draft }: FormSetup,
  fields: EntryFields,
): Promise<Reward> {
  if (original) return updateEntry(connection, original, fields);
  if (!draft) return createEntry(connection, { id, fields, source: 'manual' });
  await deleteCapture(connection, id);
  const aiFields = listAiFields(draft, fields);
  return createEntry(connection, { id, fields, source: draft.kind, aiFields });
}

/** The writes of one open form. Once the form is saved or discarded, autosaves are ignored. */
export class FormStorage {
  private isClosed = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly setup: FormSetup,
  ) {}

  /** Stores `changedValues`. Null means that the form is unchanged, and deletes its autosave. */
  async updateAutosave(changedValues: EntryFormValues | null): Promise<void> {
    if (this.isClosed) return;
    const { entryId, original = null, draft } = this.setup;
    if (changedValues) {
      const autosave = { entryId, values: changedValues, original, isReview: draft !== undefined };
      return this.database.write('internal', (connection) => storeAutosave(connection, autosave));
    }
    await this.database.write<boolean>(
      (wasDeleted) => (wasDeleted ? 'local' : 'internal'),
      (connection) => deleteAutosave(connection, entryId),
    );
  }

  /** Stores the entry and deletes its capture. Returns null for a repeated call. */
  saveEntry(fields: EntryFields): Promise<Reward | null> {
    return this.closeForm((connection) => writeEntry(connection, this.setup, fields));
  }

  /** A reviewed draft keeps waiting in the capture queue. */
  async discardChanges(): Promise<void> {
    await this.closeForm(async () => undefined);
  }

  async discardDraft(): Promise<void> {
    await this.closeForm((connection) => deleteCapture(connection, this.setup.entryId));
  }

  /**
   * Runs `operation` and deletes the autosave in one transaction, unless the form is closed. After
   * a rejection nothing has changed and the form is open again.
   */
  private async closeForm<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result | null> {
    if (this.isClosed) return null;
    this.isClosed = true;
    try {
      return await this.database.write('local', async (connection) => {
        await deleteAutosave(connection, this.setup.entryId);
        return operation(connection);
      });
    } catch (error) {
      this.isClosed = false;
      throw error;
    }
  }
}
