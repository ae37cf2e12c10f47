export interface ReminderTarget {
  /** The learner's date, as YYYY-MM-DD. */
  date: string;
  questionId: string;
}

export interface Reminder extends ReminderTarget {
  /** When to show it, in milliseconds. */
  at: number;
  title: string;
  body: string;
}

/** `inexact`: notifications are allowed, but the system may deliver them late. */
export type ReminderPermission = 'granted' | 'inexact' | 'denied' | 'unasked';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Makes these the only pending reminders. An empty list also clears those already shown. */
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Reports each tap once, including the one that launched the app; returns the way to stop. */
  onOpen(listener: (target: ReminderTarget) => void): () => void;
  openSystemSettings(): Promise<void>;
}
