import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import {
  createEntry,
  createMilestones,
  deleteMilestone,
  updateMilestone,
  updateProfile,
} from '@/lib/db';
import { NOW, createMilestoneFields, createNewEntry } from '@/lib/db/__tests__/fixtures';
import { toLocalDate } from '@shared/date';
import {
  SyncDevice,
  addMinutes,
  deliverRequest,
  dropReply,
  dropRequest,
  syncInOrder,
} from './SyncDevice';

const FAULT_INTERCEPTORS = { dropRequest, dropReply };

/** Every live version carries a unique label. All tombstones of a record share one. */
function getVersionLabel(version) {
  return version.deletedAt ? `deleted ${version.id}` : (version.notes ?? version.name);
}

function selectItem(items, index) {
  return items[index % items.length];
}

/** Devices of one new account, with a log of what their users wrote and knowingly replaced. */
export class Simulation {
  writtenLabels = new Set();
  supersededLabels = new Set();
  writersByRecordId = new Map();
  clockByDevice = new Map();
  sequenceNumber = 0;

  static async start(server, deviceCount) {
    const session = await server.signIn();
    const directory = mkdtempSync(path.join(tmpdir(), 'sutura-'));
    const devices = await Promise.all(
      Array.from({ length: deviceCount }, (_, index) =>
        SyncDevice.open(server.url, session, path.join(directory, `${index}.db`)),
      ),
    );
    const newDevice = await SyncDevice.open(server.url, session);
    return Object.assign(new Simulation(), { directory, devices, newDevice });
  }

  async close() {
    await this.newDevice.api.deleteAccount();
    for (const { database } of [...this.devices, this.newDevice]) await database.close();
    rmSync(this.directory, { recursive: true });
  }

  /** `step.action` names a method that takes the device and `step`. */
  runStep(step) {
    return this[step.action](selectItem(this.devices, step.deviceIndex), step);
  }

  setClock(device, { minuteOffset, minutesPerWrite }) {
    this.clockByDevice.set(device, { minuteOffset, minutesPerWrite });
  }

  /** Returns the label and the device's time for the next write. */
  prepareWrite(device) {
    const { minuteOffset = 0, minutesPerWrite = 1 } = this.clockByDevice.get(device) ?? {};
    this.sequenceNumber += 1;
    const now = addMinutes(minuteOffset + minutesPerWrite * this.sequenceNumber);
    return { label: `version ${this.sequenceNumber}`, now, date: toLocalDate(now) };
  }

  logWrite(device, recordId, label, replacedVersion) {
    this.writtenLabels.add(label);
    if (replacedVersion) this.supersededLabels.add(getVersionLabel(replacedVersion));
    this.writersByRecordId.set(recordId, new Set(this.writersByRecordId.get(recordId)).add(device));
  }

  async selectRecord(device, index) {
    const records = [...(await device.listRecords()), ...(await device.listRecords('milestones'))];
    // Sorted by label, because the id of a kept copy is random.
    records.sort((left, right) => getVersionLabel(left).localeCompare(getVersionLabel(right)));
    return selectItem(records, index);
  }

  async createRecord(device, { isMilestone }) {
    const { label, now, date } = this.prepareWrite(device);
    const id = `00000000-0000-4000-8000-${String(this.sequenceNumber).padStart(12, '0')}`;
    if (isMilestone) {
      const fields = createMilestoneFields({ name: label });
      await device.write(createMilestones, [{ id, fields }], now);
    } else {
      await device.write(createEntry, { ...createNewEntry({ notes: label, date }), id }, now);
    }
    this.logWrite(device, id, label);
  }

  async writeVersion(device, record) {
    const { label, now, date } = this.prepareWrite(device);
    if ('procedure' in record) await device.editEntry(record.id, { notes: label, date }, now);
    else await device.write(updateMilestone, record, { ...record, name: label }, now);
    this.logWrite(device, record.id, label, record);
  }

  async editRecord(device, { index }) {
    const record = await this.selectRecord(device, index);
    if (record) await this.writeVersion(device, record);
  }

  async deleteRecord(device, { index }) {
    const record = await this.selectRecord(device, index);
    if (!record) return;
    const { now } = this.prepareWrite(device);
    if ('procedure' in record) await device.deleteEntry(record.id, now);
    else await device.write(deleteMilestone, record.id, now);
    this.logWrite(device, record.id, getVersionLabel({ ...record, deletedAt: now }), record);
  }

  editProfile(device, { index }) {
    const { label, now } = this.prepareWrite(device);
    const field = selectItem(['displayName', 'workplace'], index);
    return device.write(updateProfile, { [field]: label }, now);
  }

  async resolveConflict(device, { index, resolution }) {
    const conflict = selectItem(await device.listConflicts(), index);
    if (!conflict || (resolution === 'keep_both' && !conflict.canKeepBoth)) return;
    const { recordId, current, other } = conflict;
    const otherLabel = getVersionLabel(other);
    await device.resolveConflict(conflict, resolution, this.prepareWrite(device).now);

    if (resolution === 'keep_current') this.supersededLabels.add(otherLabel);
    if (resolution === 'use_other') this.logWrite(device, recordId, otherLabel, current);
    if (resolution !== 'keep_both') return;
    const { entries, milestones } = await device.getSnapshot();
    for (const record of [...entries, ...milestones]) {
      if (getVersionLabel(record) === otherLabel) this.logWrite(device, record.id, otherLabel);
    }
  }

  syncDevice(device) {
    return device.runSync();
  }

  syncAllDevices() {
    return syncInOrder(...this.devices);
  }

  /** One record per upload and page, so that a fault can fall between any two records. */
  shrinkBatches(device) {
    device.maxByteCount = 1;
  }

  syncWithFault(device, { fault, deliveredCount }) {
    return device
      .runSync(...Array(deliveredCount).fill(deliverRequest), FAULT_INTERCEPTORS[fault])
      .catch((error) => expect(error).toMatchObject({ code: 'offline' }));
  }

  syncDuringEdit(device, step) {
    return device.runSyncDuring(() => this.editRecord(device, step));
  }

  /** Delivers an earlier request again or, if it was dropped, late. */
  async replayRequest(device, { index }) {
    const request = selectItem(device.requests, index);
    if (request) await device.api.syncRecords(request);
  }

  restartDevice(device) {
    return device.reopenDatabase();
  }

  /** Corrects the clocks and rejected dates, syncs without faults, and returns the snapshots. */
  async convergeDevices() {
    this.clockByDevice.clear();
    const futureCondition = `record ->> 'date' > '${toLocalDate(NOW)}'`;
    for (const device of this.devices) {
      for (const entry of await device.listRecords('entries', futureCondition)) {
        await this.writeVersion(device, entry);
      }
    }
    // Round one uploads, round two pulls and may award badges, round three pulls those.
    const devices = [...this.devices, this.newDevice];
    await syncInOrder(...this.devices, ...this.devices, ...devices);
    return Promise.all(devices.map((device) => device.getSnapshot()));
  }

  /** Returns the versions that are neither current, knowingly superseded nor a conflict copy. */
  listLostLabels(snapshots) {
    const keptVersions = snapshots.flatMap(({ entries, milestones, conflicts }) => [
      ...entries,
      ...milestones,
      ...conflicts.map(({ other }) => other),
    ]);
    const knownLabels = new Set([...keptVersions.map(getVersionLabel), ...this.supersededLabels]);
    return [...this.writtenLabels].filter((label) => !knownLabels.has(label));
  }

  /** Returns the number of devices that wrote the record, for each conflict that ever existed. */
  async listConflictWriterCounts() {
    const sql = 'SELECT record_id AS recordId FROM conflicts';
    const rows = await this.newDevice.read((connection) => connection.queryRows(sql));
    return rows.map(({ recordId }) => this.writersByRecordId.get(recordId).size);
  }
}
