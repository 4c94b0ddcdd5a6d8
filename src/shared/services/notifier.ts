export type Notifier = {
  /** Shows the system prompt if the user has not answered it. Resolves true when granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /**
   * Replaces any pending notification with the same `id`.
   * Resolves false, and schedules nothing, without permission or when `date` is not in the future.
   */
  schedule(id: string, date: Date, title: string, body: string): Promise<boolean>;
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelAll(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /**
   * Calls `listener` once per tapped notification, including a tap that preceded the subscription,
   * such as the one that launched the app. Returns the unsubscribe function.
   */
  subscribeToPresses(listener: (id: string) => void): () => void;
  openSystemSettings(): Promise<void>;
};
