import { clamp } from '../collections';

export const TRASH_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

export function isExpired(deletedAt: string, wallMs: number): boolean {
  return wallMs - Date.parse(deletedAt) > TRASH_DAYS * DAY_MS;
}

export function daysLeft(deletedAt: string, wallMs: number): number {
  return clamp(Math.ceil(TRASH_DAYS - (wallMs - Date.parse(deletedAt)) / DAY_MS), 0, TRASH_DAYS);
}
