import { clamp } from '../collections';
import type { Deletion } from '../formats/schemas';
import { DAY_MS } from '../seconds';

export const TRASH_DAYS = 30;

/** `latestMs` is the latest date that the device is known to have shown. */
export function deletionAt(wallMs: number, latestMs = wallMs): Deletion {
  return {
    deletedAt: new Date(wallMs).toISOString(),
    ...(latestMs - wallMs > DAY_MS && { dateSeen: new Date(latestMs).toISOString() }),
  };
}

/** A deletion made while the date was behind starts its days again once the date is put right. */
export function deletionAsOf(deletion: Deletion, wallMs: number): Deletion {
  const isPutRight = deletion.dateSeen !== undefined && wallMs >= Date.parse(deletion.dateSeen);
  return isPutRight ? deletionAt(wallMs) : deletion;
}

function daysSince(deletion: Deletion, wallMs: number): number {
  return (wallMs - Date.parse(deletionAsOf(deletion, wallMs).deletedAt)) / DAY_MS;
}

export function isExpired(deletion: Deletion, wallMs: number): boolean {
  return daysSince(deletion, wallMs) > TRASH_DAYS;
}

export function daysLeft(deletion: Deletion, wallMs: number): number {
  return clamp(Math.ceil(TRASH_DAYS - daysSince(deletion, wallMs)), 0, TRASH_DAYS);
}
