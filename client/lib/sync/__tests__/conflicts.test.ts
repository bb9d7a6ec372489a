import { expect, it } from 'vitest';
import { getProgress, updateEntry, updateMilestone } from '@/lib/db';
import { TODAY, addMilestone } from '@/lib/db/__tests__/fixtures';
import { setUpServer } from './serverFixtures';
import { addMinutes, openDevices, syncInOrder } from './SyncDevice';

const server = setUpServer();

async function openDevicesWithEntry() {
  const [phone, tablet] = await openDevices(server, 2);
  const id = await phone.addEntry();
  await syncInOrder(phone, tablet);
  return { phone, tablet, id };
}

async function createEditConflict() {
  const { phone, tablet, id } = await openDevicesWithEntry();
  await phone.editEntry(id, { notes: 'later' }, addMinutes(2));
  await tablet.editEntry(id, { notes: 'earlier', durationMin: 45 }, addMinutes(1));
  await syncInOrder(phone, tablet, phone);
  const [conflict] = await phone.listConflicts();
  return { phone, tablet, id, conflict };
}

async function listNotes(device) {
  return (await device.listRecords()).map(({ notes }) => notes).sort();
}

it('shows both versions and the differing fields on every device', async () => {
  const { tablet, id, conflict } = await createEditConflict();

  expect(conflict).toMatchObject({
    recordType: 'entry',
    recordId: id,
    current: { notes: 'later' },
    other: { notes: 'earlier' },
    differingFields: ['durationMin', 'notes'],
    canKeepBoth: true,
  });
  expect(await tablet.listConflicts()).toEqual([conflict]);
  expect(await tablet.getEntry(id)).toMatchObject({ syncState: 'conflict' });
  expect(await tablet.read(getProgress, TODAY)).toMatchObject({ xp: 10 });
});

it.each([
  ['keep_current', ['later']],
  ['use_other', ['earlier']],
  ['keep_both', ['earlier', 'later']],
])('applies %s offline, once, and then on the other device', async (resolution, expectedNotes) => {
  const { phone, tablet, conflict } = await createEditConflict();
  await phone.resolveConflict(conflict, resolution);
  await phone.resolveConflict(conflict, 'keep_both');
  expect(await listNotes(phone)).toEqual(expectedNotes);
  expect(await phone.listConflicts()).toEqual([]);

  await syncInOrder(phone, tablet);
  expect(await listNotes(tablet)).toEqual(expectedNotes);
  for (const device of [phone, tablet]) {
    const sql = 'SELECT record FROM conflicts';
    expect(await device.read((connection) => connection.queryRows(sql))).toEqual([
      { record: null },
    ]);
  }
});

it('creates one copy when two devices keep both', async () => {
  const { phone, tablet, conflict } = await createEditConflict();
  await phone.resolveConflict(conflict, 'keep_both', addMinutes(3));
  await tablet.resolveConflict(conflict, 'keep_both', addMinutes(4));
  await syncInOrder(phone, tablet, phone);

  expect(await listNotes(phone)).toEqual(['earlier', 'later']);
  expect(await phone.listConflicts()).toEqual([]);
  expect(await tablet.getSnapshot()).toEqual(await phone.getSnapshot());
});

it('keeps an edit that lost to a delete, and restores it on request', async () => {
  const { phone, tablet, id } = await openDevicesWithEntry();
  await phone.editEntry(id, { notes: 'edited' }, addMinutes(1));
  await tablet.deleteEntry(id, addMinutes(2));
  await syncInOrder(tablet, phone);
  const [conflict] = await phone.listConflicts();
  expect(conflict).toMatchObject({ other: { notes: 'edited' }, canKeepBoth: false });
  expect(await listNotes(phone)).toEqual([]);

  await phone.resolveConflict(conflict, 'use_other');
  await syncInOrder(phone, tablet);
  expect(await listNotes(tablet)).toEqual(['edited']);
});

it('deletes the record when the delete that lost is chosen', async () => {
  const { phone, tablet, id } = await openDevicesWithEntry();
  await phone.editEntry(id, { notes: 'edited' }, addMinutes(2));
  await tablet.deleteEntry(id, addMinutes(1));
  await syncInOrder(phone, tablet);
  expect(await listNotes(tablet)).toEqual(['edited']);

  await tablet.resolveConflict((await tablet.listConflicts())[0], 'use_other');
  await syncInOrder(tablet, phone);
  expect(await listNotes(phone)).toEqual([]);
});

it('does not let a pull overwrite or rebase an edit made during the request', async () => {
  const { phone, tablet, id } = await openDevicesWithEntry();
  await tablet.editEntry(id, { notes: 'pulled' }, addMinutes(1));
  await tablet.runSync();
  await phone.runSyncDuring(() => phone.editEntry(id, { notes: 'pending' }, addMinutes(2)));

  const expectedConflict = { current: { notes: 'pending' }, other: { notes: 'pulled' } };
  expect(await phone.listConflicts()).toMatchObject([expectedConflict]);
});

it('lists and resolves a milestone conflict', async () => {
  const [phone, tablet] = await openDevices(server, 2);
  const { milestone } = await phone.write(addMilestone);
  await syncInOrder(phone, tablet);
  await phone.write(updateMilestone, milestone, { ...milestone, targetCount: 30 }, addMinutes(1));
  await tablet.write(
    updateMilestone,
    milestone,
    { ...milestone, keywords: ['a'], excludedKeywords: ['b'] },
    addMinutes(2),
  );
  await syncInOrder(phone, tablet);
  const [conflict] = await tablet.listConflicts();
  expect(conflict.differingFields).toEqual(['keywords', 'excludedKeywords', 'targetCount']);

  await tablet.resolveConflict(conflict, 'keep_both');
  await syncInOrder(tablet, phone);
  const milestones = await phone.listRecords('milestones');
  expect(
    milestones.map(({ targetCount, excludedKeywords }) => [targetCount, excludedKeywords]).sort(),
  ).toEqual([
    [2, ['b']],
    [30, []],
  ]);
});

it.each([
  ['the same field', { notes: 'phone' }, { notes: 'phone' }, ['tablet']],
  ['the same value', { notes: 'tablet', setting: 'OR 2' }, { notes: 'tablet' }, []],
  ['another field', { setting: 'OR 2' }, { notes: 'tablet', setting: 'OR 2' }, []],
])(
  'loses no edit that arrived while a form changed %s',
  async (_name, formChanges, expectedFields, expectedConflictNotes) => {
    const { phone, tablet, id } = await openDevicesWithEntry();
    const { entry: original } = await phone.getEntry(id);
    await tablet.editEntry(id, { notes: 'tablet' });
    await syncInOrder(tablet, phone);
    await phone.write(updateEntry, original, { ...original, ...formChanges }, addMinutes(1));
    await syncInOrder(phone, tablet);

    expect(await tablet.listRecords()).toMatchObject([expectedFields]);
    const conflicts = await tablet.listConflicts();
    expect(conflicts.map(({ other }) => other.notes)).toEqual(expectedConflictNotes);
    expect(await phone.getSnapshot()).toEqual(await tablet.getSnapshot());
  },
);
