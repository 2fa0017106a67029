import type { HeartSample } from '@tracker/core/results/heart';

/** `undisclosed`: the user was asked, and either said no or has no heart rate stored. iOS does not tell which. */
export type HeartAccess = 'granted' | 'denied' | 'undisclosed' | 'notAsked' | 'unavailable';

export type HeartReading =
  | { status: 'granted'; samples: HeartSample[]; hasFailed?: true }
  | { status: Exclude<HeartAccess, 'granted'> };

/** The device's health store, read-only. No method rejects. */
export type HeartSource = {
  access(): Promise<HeartAccess>;
  requestAccess(): Promise<HeartAccess>;
  /** The samples in `[start, end]`, oldest first. */
  read(start: string, end: string): Promise<HeartReading>;
  openSettings(): void;
};
