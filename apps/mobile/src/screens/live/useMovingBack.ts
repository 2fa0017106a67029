import type { Session } from '@tracker/core/formats/schemas';
import { create } from 'zustand';
import { useLive } from '@/stores/live';
import { useShown } from './useShown';

const useArmedAt = create<{ events?: Session['events'] }>(() => ({}));

/** After "Wrong tap", the next chip moves its person back instead of on. Any other tap ends that. */
export function useMovingBack(): boolean {
  const { events } = useArmedAt();
  return useShown(({ session }) => session.events === events);
}

export const setMovingBack = (isOn: boolean) =>
  useArmedAt.setState({ events: isOn ? useLive.getState().live?.session.events : undefined });
