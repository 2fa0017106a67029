import type { HeartSample } from '@tracker/core/results/heart';

export type HeartAccess = 'granted' | 'denied' | 'unavailable';

export type HeartReading =
  | { status: 'granted'; samples: HeartSample[]; hasFailed?: true }
  | { status: 'denied' | 'unavailable' };

/** The device's health store, read-only. No method rejects. */
export type HeartSource = {
  access(): Promise<HeartAccess>;
  requestAccess(): Promise<HeartAccess>;
  /** The samples in `[start, end]`, oldest first. */
  read(start: string, end: string): Promise<HeartReading>;
  openSettings(): void;
};
