import type { Device } from '../device/device';
import { TaskQueue } from '../domain/taskQueue';
import { type Database, openDatabase } from '../storage/database';

import { ReminderSynchronizer } from './reminders/reminderSynchronizer';

/** The state that service functions share. They take it as their first argument. */
export interface Services {
  device: Device;
  database: Database;
  /** Serializes changes to stored files, so that a new file is never taken for an orphan. */
  fileQueue: TaskQueue;
  reminders: ReminderSynchronizer;
}

export async function openServices(device: Device): Promise<Services> {
  const database = await openDatabase(await device.openSqlConnection());
  return {
    device,
    database,
    fileQueue: new TaskQueue(),
    reminders: new ReminderSynchronizer(device, database),
  };
}
