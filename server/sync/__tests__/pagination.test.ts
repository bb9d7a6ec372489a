import { expect, it } from 'vitest';
import {
  createEntry,
  getTimestamp,
  setUpServer,
  signInDevice,
  signInTwoDevices,
} from '@server/__tests__/testClient';
import { TEXT_LIMITS } from '@shared/entry';

const server = setUpServer();

const createEntries = (count: number, fields = {}) =>
  Array.from({ length: count }, () => createEntry(fields));
const listIds = (records) => records.map(({ id }) => id).sort();

async function pullPages(device, firstBody = {}) {
  const pages = [await device.sync(firstBody)];
  while (pages.at(-1).hasMore) pages.push(await device.sync({ cursor: pages.at(-1).cursor }));
  return pages;
}

it('ends without a further page when the records exactly fill one', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  await phone.sync({ entries: createEntries(500) });
  expect(await tablet.sync()).toMatchObject({ cursor: 500, hasMore: false });
  expect(await tablet.sync({ cursor: 500 })).toMatchObject({ cursor: 500, entries: [] });
});

it.each([400, 600])(
  'delivers each record once to a device that writes while %i behind',
  async (storedCount) => {
    const { phone, tablet } = await signInTwoDevices(server);
    const storedEntries = createEntries(storedCount);
    await phone.sync({ entries: storedEntries.slice(0, 300) });
    await phone.sync({ entries: storedEntries.slice(300) });

    const newEntries = createEntries(200);
    const edit = {
      ...storedEntries[0],
      baseRevision: 1,
      updatedAt: getTimestamp(1),
      notes: 'Drén',
    };
    const pages = await pullPages(tablet, { entries: [...newEntries, edit] });

    expect(Math.max(...pages.map(({ entries }) => entries.length))).toBeLessThanOrEqual(500);
    expect(listIds(pages.flatMap(({ entries }) => entries))).toEqual(
      listIds([...storedEntries, ...newEntries]),
    );
  },
);

it('accepts 500 entries with every text at its limit', async () => {
  const phone = await signInDevice(server);
  // JSON escapes this character as six bytes.
  const createText = (length: number) => '\u0001'.repeat(length);
  const entries = createEntries(500, {
    procedure: createText(TEXT_LIMITS.procedure),
    diagnosis: createText(TEXT_LIMITS.diagnosis),
    operatorName: createText(TEXT_LIMITS.name),
    supervisorName: createText(TEXT_LIMITS.name),
    setting: createText(TEXT_LIMITS.setting),
    notes: createText(TEXT_LIMITS.notes),
  });
  expect((await phone.sync({ entries })).results).toHaveLength(500);
});

it('returns entries with long notes in pages of about 1 MiB', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  const entries = createEntries(400, { notes: 'x'.repeat(TEXT_LIMITS.notes) });
  await phone.sync({ entries });

  const pages = await pullPages(tablet);
  expect(JSON.stringify(pages[0]).length).toBeLessThan(1_200_000);
  expect(listIds(pages.flatMap((page) => page.entries))).toEqual(listIds(entries));
});

it('returns one record per page when maxPageBytes is below the size of a record', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  await phone.sync({ entries: createEntries(3) });
  expect(await tablet.sync({ cursor: 1, maxPageBytes: 1 })).toMatchObject({
    entries: [{ revision: 2 }],
    cursor: 2,
    hasMore: true,
  });
});
