import type { Work } from '@tracker/core/exchange/work';
import { create } from 'zustand';
import { setAlarm } from '@/device/alarm';

/** Short enough for a tap to feel answered and a beep to come on time. */
const SLICE_MS = 25;

export type Task = 'saving' | 'reading' | 'comparing' | 'restoring' | 'exporting';

/** What is being done, for work that takes longer than a moment. */
export const useLongWork = create<{ task?: Task; percent: number }>(() => ({ percent: 0 }));

const letScreenDraw = () => new Promise<void>(resolve => setAlarm(resolve));

const showIdle = () => useLongWork.setState({ task: undefined, percent: 0 });

/** For a wait that cannot tell how far it has got, such as for a file in a cloud. */
export function waitShowing<Result>(task: Task, pending: Promise<Result>): Promise<Result> {
  useLongWork.setState({ task, percent: 0 });
  return pending.finally(showIdle);
}

/** Runs the work in slices, between which the screen draws and a live workout goes on. */
export async function runInSlices<Result>(task: Task, work: Work<Result>): Promise<Result> {
  try {
    let sliceEndMs = performance.now() + SLICE_MS;
    for (let step = work.next(); ; step = work.next()) {
      if (step.done) return step.value;
      if (performance.now() < sliceEndMs) continue;
      useLongWork.setState({ task, percent: Math.floor(step.value * 100) });
      await letScreenDraw();
      sliceEndMs = performance.now() + SLICE_MS;
    }
  } finally {
    showIdle();
  }
}
