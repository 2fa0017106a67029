import { create } from 'zustand';

/** After "Wrong tap", the next chip moves its person back instead of on. */
export const useMovingBack = create<boolean>(() => false);
