import { allows, type Command } from '@tracker/core/live/session';
import { peopleOf } from '@tracker/core/plan/people';
import { useLive, type Live } from '@/stores/live';

/**
 * A part of the live workout. Each figure and control subscribes by itself, so
 * that a tap renders what it changes and none of the layout around it.
 */
export function useShown<Part>(select: (live: Live) => Part): Part {
  return useLive(({ live, ended }) => {
    // Selectors run once more at the end, before the screen is replaced.
    const shown = live ?? ended;
    if (!shown) throw new Error('No workout is live');
    return select(shown);
  });
}

export const usePeople = () => useShown(({ session }) => peopleOf(session.lanes));

export const useAllows = (type: Command['type']) =>
  useShown(({ session, progress }) => allows(session, progress, type));
