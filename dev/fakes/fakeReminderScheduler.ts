import type { NotificationPermission, ReminderScheduler } from '../../src/device/reminderScheduler';

const IOS_PENDING_LIMIT = 64;

interface FakeReminder {
  id: string;
  inspectionId: string;
  fireAt: Date;
  title: string;
  body: string;
}

export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'granted';
  /** What the user answers when the system asks. */
  promptAnswer: NotificationPermission = 'granted';
  isFailing = false;
  /** In the order in which they were scheduled. */
  pending: FakeReminder[] = [];
  readonly delivered: FakeReminder[] = [];

  private scheduledCount = 0;
  private tapListener: ((inspectionId: string) => void) | null = null;
  private launchTapInspectionId: string | null = null;

  /** Delivers the reminders that are due by `now`. */
  advanceTo(now: Date): void {
    this.delivered.push(...this.pending.filter((reminder) => reminder.fireAt <= now));
    this.pending = this.pending.filter((reminder) => reminder.fireAt > now);
  }

  /** While the app is not running, this is the tap that launches it. */
  tapReminder(inspectionId: string): void {
    if (this.tapListener) {
      this.tapListener(inspectionId);
    } else {
      this.launchTapInspectionId = inspectionId;
    }
  }

  async schedule(
    inspectionId: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<string | null> {
    if (this.isFailing) throw new Error(`Scheduling failed: inspectionId=${inspectionId}`);
    if (this.permission !== 'granted') return null;
    this.scheduledCount += 1;
    const id = `reminder-${this.scheduledCount}`;
    this.pending = [...this.pending, { id, inspectionId, fireAt, title, body }].slice(
      -IOS_PENDING_LIMIT,
    );
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.pending = this.pending.filter((reminder) => reminder.id !== id);
  }

  async cancelAll(): Promise<void> {
    this.pending = [];
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'askable') this.permission = this.promptAnswer;
    return this.permission;
  }

  subscribeToTaps(listener: (inspectionId: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchTapInspectionId !== null) listener(this.launchTapInspectionId);
    this.launchTapInspectionId = null;
    return () => {
      this.tapListener = null;
    };
  }
}
