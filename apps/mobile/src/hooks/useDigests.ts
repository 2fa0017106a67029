import type { Digest } from '@tracker/core/results/digest';
import { createContext, use } from 'react';
import { useHistory } from '@/stores/history';

/** The history as the tab around a component last saw it. */
export const TabDigests = createContext<readonly Digest[] | undefined>(undefined);

/** Newest first, without the trash. */
export function useDigests(): readonly Digest[] {
  const ofTab = use(TabDigests);
  return useHistory(({ digests }) => ofTab ?? digests);
}
