import { expect, it } from 'vitest';
import { importRecords, undoImport } from '@/lib/db';
import { addMilestone } from '@/lib/db/__tests__/fixtures';
import { setUpServer } from './serverFixtures';
import { openDevices, syncInOrder } from './SyncDevice';

const server = setUpServer();

it.each([
  ['after', (device) => device.runSync().then(() => device.write(undoImport))],
  ['during', (device) => device.runSyncDuring(() => device.write(undoImport))],
])(
  'pulls the records that an import masked when it is undone %s a sync',
  async (_name, runUndo) => {
    const [phone, tablet] = await openDevices(server, 2);
    await tablet.addEntries(3);
    await tablet.write(addMilestone);
    await phone.write(importRecords, {
      entries: await tablet.listRecords('entries'),
      milestones: await tablet.listRecords('milestones'),
    });
    await syncInOrder(tablet, phone);
    await runUndo(phone);
    await syncInOrder(phone, tablet);

    expect(await phone.listRecords()).toHaveLength(3);
    expect(await phone.getSnapshot()).toEqual(await tablet.getSnapshot());
  },
);
