import type { Workout } from '@tracker/core';

export function ExportCsv(_: { workout: Workout }) {
  return null;
}
