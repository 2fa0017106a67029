import { firstRefusedCell, type ValueCell } from '@tracker/core/live/roundValues';
import { createStore } from 'zustand';
import { useLive } from '@/stores/live';

/** The sheet turns to each cell that is put here. */
export const refusedCell = createStore<ValueCell | undefined>(() => undefined);

/** False if a value cannot be read; the sheet then shows it. */
export function checkValues(): boolean {
  const { live } = useLive.getState();
  const cell = live && firstRefusedCell(live.session, live.open.step.round);
  if (cell) refusedCell.setState(cell, true);
  return !cell;
}
