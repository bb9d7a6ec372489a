import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createBackup, setUpServer } from './serverFixtures';
import { Simulation } from './Simulation';
import { MINUTES_PER_YEAR } from './SyncDevice';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const server = setUpServer();

function defineStep(weight, action, parameters = {}) {
  const shape = { action: fc.constant(action), deviceIndex: fc.nat(2), ...parameters };
  return { weight, arbitrary: fc.record(shape) };
}

const index = fc.nat(30);
const stepArbitrary = fc.oneof(
  defineStep(2, 'createRecord', { isMilestone: fc.boolean() }),
  defineStep(10, 'editRecord', { index }),
  defineStep(2, 'deleteRecord', { index }),
  defineStep(1, 'editProfile', { index }),
  defineStep(4, 'resolveConflict', {
    index,
    resolution: fc.constantFrom('keep_current', 'use_other', 'keep_both'),
  }),
  defineStep(5, 'syncDevice'),
  defineStep(1, 'syncAllDevices'),
  defineStep(6, 'syncWithFault', {
    fault: fc.constantFrom('dropRequest', 'dropReply'),
    deliveredCount: fc.constantFrom(0, 0, 0, 1, 2),
  }),
  defineStep(1, 'shrinkBatches'),
  defineStep(2, 'syncDuringEdit', { index }),
  defineStep(3, 'replayRequest', { index }),
  defineStep(1, 'restartDevice'),
  defineStep(2, 'setClock', {
    minuteOffset: fc.constantFrom(0, -5, 5, -MINUTES_PER_YEAR, MINUTES_PER_YEAR),
    minutesPerWrite: fc.constantFrom(1, 0, -1),
  }),
);

/** Every device starts with one shared entry, so that edits collide early. */
const INITIAL_STEPS = [
  { action: 'createRecord', deviceIndex: 0 },
  { action: 'syncAllDevices', deviceIndex: 0 },
];

function createStepsArbitrary(maxLength) {
  return fc.array(stepArbitrary, { maxLength, size: 'max' });
}

async function runSteps(simulation, steps) {
  for (const step of steps) await simulation.runStep(step);
}

function checkSchedules(deviceCount, scheduleArbitrary, checkSchedule) {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const simulation = await Simulation.start(server, deviceCount);
    try {
      await runSteps(simulation, INITIAL_STEPS);
      await checkSchedule(simulation, schedule);
    } finally {
      await simulation.close();
    }
  });
  return fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED, unbiased: true });
}

describe('generated schedules', { timeout: 120_000 + SCHEDULE_COUNT * 10_000 }, () => {
  it('converges three devices and loses no version', async () => {
    let conflictCount = 0;
    await checkSchedules(3, createStepsArbitrary(60), async (simulation, steps) => {
      await runSteps(simulation, steps);
      const [snapshot, ...otherSnapshots] = await simulation.convergeDevices();
      const writerCounts = await simulation.listConflictWriterCounts();
      conflictCount += writerCounts.length;

      for (const otherSnapshot of otherSnapshots) expect(otherSnapshot).toEqual(snapshot);
      expect(snapshot.unsyncedCount).toBe(0);
      expect(simulation.listLostLabels([snapshot])).toEqual([]);
      expect(writerCounts).not.toContain(1);
    });
    expect(conflictCount).toBeGreaterThan(0);
  });

  it('never gives one device alone a conflict', async () => {
    await checkSchedules(1, createStepsArbitrary(40), async (simulation, steps) => {
      await runSteps(simulation, steps);
      const [snapshot, newDeviceSnapshot] = await simulation.convergeDevices();

      expect(newDeviceSnapshot).toEqual(snapshot);
      expect(simulation.listLostLabels([snapshot])).toEqual([]);
      expect(await simulation.listConflictWriterCounts()).toEqual([]);
    });
  });

  it('converges and loses no version when the server is restored from a backup', async () => {
    const steps = createStepsArbitrary(20);
    await checkSchedules(3, fc.tuple(steps, steps, steps), async (simulation, phases) => {
      await runSteps(simulation, phases[0]);
      const restoreBackup = await createBackup(server, [
        ...simulation.devices,
        simulation.newDevice,
      ]);
      await runSteps(simulation, phases[1]);
      await restoreBackup();
      await runSteps(simulation, phases[2]);
      const snapshots = await simulation.convergeDevices();

      // A conflict copy newer than the backup remains only on the devices that had pulled it.
      const expectedSnapshot = { ...snapshots[0], conflicts: expect.any(Array), unsyncedCount: 0 };
      for (const snapshot of snapshots) expect(snapshot).toEqual(expectedSnapshot);
      expect(simulation.listLostLabels(snapshots)).toEqual([]);
    });
  });
});
