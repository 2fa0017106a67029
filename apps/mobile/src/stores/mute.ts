import { create } from 'zustand';

/** For one workout only, so that it cannot silence the next by being forgotten. */
export const useIsMuted = create(() => false);
