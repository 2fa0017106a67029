import { clamp } from '../collections';
import type { Deletion } from '../formats/schemas';
import { DAY_MS } from '../seconds';

export const TRASH_DAYS = 30;

/** From the workout's recorded start if that is later, since the date was then behind at the deletion. */
const daysSince = ({ deletedAt }: Deletion, recordedAt: string, wallMs: number) =>
  (wallMs - Math.max(Date.parse(deletedAt), Date.parse(recordedAt))) / DAY_MS;

export function isExpired(deletion: Deletion, recordedAt: string, wallMs: number): boolean {
  return daysSince(deletion, recordedAt, wallMs) > TRASH_DAYS;
}

export function daysLeft(deletion: Deletion, recordedAt: string, wallMs: number): number {
  return clamp(Math.ceil(TRASH_DAYS - daysSince(deletion, recordedAt, wallMs)), 0, TRASH_DAYS);
}
