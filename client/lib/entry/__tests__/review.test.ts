import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { completeCapture, insertCapture, listCaptures } from '@/lib/capture/captureRepository';
import { countEntries, getEntryDetail, getValue, updateProfile } from '@/lib/db';
import { NOW, TODAY, test } from '@/lib/db/__tests__/fixtures';
import { FIXED_DRAFTS } from '@dev/server/ai/samples';
import { extractDraft } from '@server/ai/extraction';
import {
  FormStorage,
  createFormSchema,
  getDraftFieldStatus,
  listUnfinishedEntries,
  loadReviewForm,
} from '..';

async function openReview(connection, draft) {
  const id = randomUUID();
  const capture = { id, locale: 'en', referenceDate: TODAY, createdAt: NOW.toISOString() };
  await insertCapture(connection, capture, { kind: 'scan', redactedText: 'Report' });
  await completeCapture(connection, id, draft);
  return loadReviewForm(connection, id);
}

test('regression (Scan): a year misread as 2075 leaves the date empty and flagged', async ({
  connection,
}) => {
  const text = 'Date of surgery: 14 May 2075\nProcedure: Laparoscopic appendectomy';
  const draft = extractDraft({ text, kind: 'scan', locale: 'en', referenceDate: TODAY });

  const setup = await openReview(connection, draft);

  expect(setup.initialValues).toMatchObject({ date: '', procedure: 'Laparoscopic appendectomy' });
  expect(getDraftFieldStatus(setup.draft, 'date')).toBe('unclear');
  expect(getDraftFieldStatus(setup.draft, 'durationMin')).toBe('missing');
  expect(createFormSchema().safeParse(setup.initialValues).success).toBe(false);
});

test.for([
  [{ role: 'operator' }, 'operator', 'filled'],
  [{ operator: 'Dr Novak', assistants: ['MUDr. J. Kováčová'] }, 'first_assist', 'filled'],
  [{ operator: 'Dr Novak' }, 'observer', 'missing'],
])('the draft %j gives the role %s (%s)', async ([team, role, status], { connection }) => {
  await updateProfile(connection, { displayName: 'Jana Kováčová', defaultRole: 'observer' });
  const setup = await openReview(connection, {
    procedure: 'Appendectomy',
    confidence: {},
    ...team,
  });
  expect(setup.initialValues.role).toBe(role);
  expect(getDraftFieldStatus(setup.draft, 'role')).toBe(status);
});

test('saving deletes the capture and records the unchanged draft fields', async ({
  database,
  connection,
}) => {
  const setup = await openReview(connection, FIXED_DRAFTS.scan);
  const fields = createFormSchema().parse({ ...setup.initialValues, operatorName: 'Novák' });
  const storage = new FormStorage(database, setup);

  await expect(storage.saveEntry({ ...fields, procedure: '' })).rejects.toThrow('required');
  expect(await listCaptures(connection)).toHaveLength(1);
  await storage.saveEntry(fields);

  expect(await loadReviewForm(connection, setup.entryId)).toBeNull();
  expect((await getEntryDetail(connection, setup.entryId)).entry).toMatchObject({
    source: 'scan',
    aiFields: ['procedure', 'date', 'durationMin'],
  });
});

test('corrections return with their draft, and are erased when it is discarded', async ({
  database,
  connection,
}) => {
  const setup = await openReview(connection, FIXED_DRAFTS.scan);
  const storage = new FormStorage(database, setup);
  await storage.updateAutosave({ ...setup.initialValues, diagnosis: 'K35.8' });

  expect((await loadReviewForm(connection, setup.entryId)).restoredValues.diagnosis).toBe('K35.8');
  expect(await listUnfinishedEntries(connection)).toEqual([]);

  await storage.discardDraft();
  expect(await listCaptures(connection)).toEqual([]);
  expect(await getValue(connection, 'formAutosave')).toEqual([]);
  expect(await countEntries(connection)).toMatchObject({ entryCount: 0 });
});
