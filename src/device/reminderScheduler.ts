/** `askable`: the system prompt can still be shown. `blocked`: only system settings can grant. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface ReminderScheduler {
  /** Returns the reminder's id, or null when permission is not granted. */
  schedule(inspectionId: string, fireAt: Date, title: string, body: string): Promise<string | null>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;

  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;

  /**
   * Calls `listener` for each tap on a reminder, starting with the tap that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribeToTaps(listener: (inspectionId: string) => void): () => void;
}
