import type { Device } from '../../device/device';
import type { NotificationPermission } from '../../device/reminderScheduler';
import { TaskQueue } from '../../domain/taskQueue';
import type { Database } from '../../storage/database';
import { clearAllReminderIds, setReminderIds } from '../../storage/inspectionRepository';
import { readSettings } from '../../storage/settingsStore';

import { type ReminderRequest, readReminderRequests } from './reminderRequests';

export interface ReminderStatus {
  permission: NotificationPermission;
  /** True when the last run could not apply the plan. */
  hasFailed: boolean;
}

interface AppliedReminders {
  /** The serialized requests, for comparison with the next plan. */
  requestsJson: string;
  ids: string[];
}

/** Makes the pending notifications match the records, one run at a time. */
export class ReminderSynchronizer {
  private readonly queue = new TaskQueue();
  /** By inspection id. Null when the pending notifications are unknown, as at a cold start. */
  private applied: Map<string, AppliedReminders> | null = null;

  constructor(
    private readonly device: Device,
    private readonly database: Database,
  ) {}

  /** Touches only the inspections whose reminders changed. Never rejects. */
  syncReminders(): Promise<ReminderStatus> {
    return this.queue.run(() => this.runSync());
  }

  /** Cancels every reminder and schedules the plan anew. Never rejects. */
  rebuildReminders(): Promise<ReminderStatus> {
    return this.queue.run(() => {
      this.applied = null;
      return this.runSync();
    });
  }

  private async runSync(): Promise<ReminderStatus> {
    let permission: NotificationPermission = 'granted';
    try {
      permission = await this.device.reminderScheduler.getPermission();
      const { remindersEnabled } = await readSettings(this.device);
      const plan =
        remindersEnabled && permission === 'granted'
          ? await this.database.read((db) => readReminderRequests(db, new Date()))
          : new Map<string, ReminderRequest[]>();
      await this.applyPlan(plan);
      return { permission, hasFailed: false };
    } catch (error) {
      this.applied = null;
      this.device.system.logError('Failed to synchronize reminders', error);
      return { permission, hasFailed: true };
    }
  }

  private async applyPlan(plan: Map<string, ReminderRequest[]>): Promise<void> {
    const isRebuild = this.applied === null;
    if (isRebuild) await this.device.reminderScheduler.cancelAll();
    const applied = (this.applied ??= new Map<string, AppliedReminders>());
    const changedInspectionIds = new Set<string>();

    // Cancelling first keeps the number of pending requests under the iOS limit.
    for (const [inspectionId, { requestsJson, ids }] of applied) {
      if (requestsJson === JSON.stringify(plan.get(inspectionId))) continue;
      for (const id of ids) {
        await this.device.reminderScheduler.cancel(id);
      }
      applied.delete(inspectionId);
      changedInspectionIds.add(inspectionId);
    }
    for (const [inspectionId, requests] of plan) {
      if (applied.has(inspectionId)) continue;
      const ids = await this.scheduleRequests(requests);
      applied.set(inspectionId, { requestsJson: JSON.stringify(requests), ids });
      changedInspectionIds.add(inspectionId);
    }

    // The ids are written last, so that a full disk does not keep reminders from being scheduled.
    if (!isRebuild && changedInspectionIds.size === 0) return;
    await this.database.write(async (db) => {
      if (isRebuild) await clearAllReminderIds(db);
      for (const inspectionId of changedInspectionIds) {
        await setReminderIds(db, inspectionId, applied.get(inspectionId)?.ids ?? []);
      }
    });
  }

  private async scheduleRequests(requests: ReminderRequest[]): Promise<string[]> {
    const ids: string[] = [];
    for (const { inspectionId, fireAt, title, body } of requests) {
      const id = await this.device.reminderScheduler.schedule(inspectionId, fireAt, title, body);
      if (id !== null) ids.push(id);
    }
    return ids;
  }
}
