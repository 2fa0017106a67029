import type { Session } from '@tracker/core/formats/schemas';
import { create } from 'zustand';
import { useLive } from '@/stores/live';
import { useShown } from './useShown';

export type ChipAction = 'mark' | 'unmark' | 'skipFor';

const useArmed = create<{ action: ChipAction; events?: Session['events'] }>(() => ({
  action: 'mark',
}));

/** After "Wrong tap" or Skip, the next chip does that for its person. Any other tap ends it. */
export function useChipAction(): ChipAction {
  const { action, events } = useArmed();
  return useShown(({ session }) => (session.events === events ? action : 'mark'));
}

export const armChips = (action: ChipAction) =>
  useArmed.setState({ action, events: useLive.getState().live?.session.events });
