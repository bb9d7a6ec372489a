import { expect } from 'vitest';
import { countEntries, getEntryDetail, setValues, updateEntry } from '@/lib/db';
import { addEntry, test } from '@/lib/db/__tests__/fixtures';
import { FormStorage, createFormSchema, listUnfinishedEntries, loadEntryForm } from '..';

async function openForm(database, changes, target?) {
  const setup = await database.read((connection) => loadEntryForm(connection, target));
  const values = { ...setup.initialValues, ...setup.restoredValues, ...changes };
  const storage = new FormStorage(database, setup);
  const saveForm = () => storage.saveEntry(createFormSchema().parse(values));
  return { entryId: setup.entryId, storage, values, saveForm };
}

test('regression (Entry): two saves of one form store one entry; two forms store both', async ({
  database,
}) => {
  const firstForm = await openForm(database, { procedure: 'Appendectomy' });
  const secondForm = await openForm(database, { procedure: 'Appendectomy' });

  const rewards = await Promise.all([
    firstForm.saveForm(),
    firstForm.saveForm(),
    secondForm.saveForm(),
  ]);

  expect(rewards).toMatchObject([{ xpGained: 10 }, null, { xpGained: 10 }]);
  expect(await database.read(countEntries)).toMatchObject({ entryCount: 2 });
});

test('regression (Quick entry): an autosave around Save or Discard leaves no draft', async ({
  database,
}) => {
  const savedForm = await openForm(database, { procedure: 'Appendectomy' });
  const discardedForm = await openForm(database, { procedure: 'Gastroscopy' });
  const autosaveForms = () =>
    [savedForm, discardedForm].map(({ storage, values }) => storage.updateAutosave(values));

  await Promise.all([
    ...autosaveForms(),
    savedForm.saveForm(),
    discardedForm.storage.discardChanges(),
    ...autosaveForms(),
  ]);
  await Promise.all(autosaveForms());

  expect(await database.read(listUnfinishedEntries)).toEqual([]);
});

test('a failed save keeps the autosave and can be repeated', async ({ database, connection }) => {
  const { storage, values, saveForm } = await openForm(database, { procedure: 'Appendectomy' });
  await storage.updateAutosave(values);
  await connection.executeScript(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(saveForm()).rejects.toThrow('disk full');
  expect(await listUnfinishedEntries(connection)).toMatchObject([{ values }]);

  await connection.executeScript('DROP TRIGGER fail_insert');
  expect(await saveForm()).toMatchObject({ xpGained: 10 });
});

test('an invalid unfinished form is restored, also after other forms were used', async ({
  database,
  connection,
}) => {
  const { entryId, storage, values } = await openForm(database, {
    durationMin: '1:',
    notes: 'ICU',
  });
  await storage.updateAutosave(values);
  const otherForm = await openForm(database, { procedure: 'Gastroscopy' });
  await otherForm.storage.updateAutosave(otherForm.values);
  await otherForm.saveForm();

  expect(await loadEntryForm(connection, { entryId })).toMatchObject({
    entryId,
    restoredValues: values,
  });

  await storage.updateAutosave(null);
  expect(await loadEntryForm(connection, { entryId })).toBeNull();
});

test('a restored edit keeps a change that arrived meanwhile', async ({ database, connection }) => {
  const { entry } = await addEntry(connection);
  const { storage, values } = await openForm(database, { notes: 'Edited' }, { entryId: entry.id });
  await storage.updateAutosave(values);
  await updateEntry(connection, entry, { ...entry, setting: 'Theatre 2' });

  await (await openForm(database, {}, { entryId: entry.id })).saveForm();

  expect((await getEntryDetail(connection, entry.id)).entry).toMatchObject({
    notes: 'Edited',
    setting: 'Theatre 2',
  });
});

test('ignores an autosave of an unknown shape', async ({ connection }) => {
  await setValues(connection, { formAutosave: { procedure: 1 } });
  expect(await listUnfinishedEntries(connection)).toEqual([]);
});
