import { localDayOf } from '@tracker/core/record/revision';
import { localStartOf } from '@tracker/core/seconds';
import { useSyncExternalStore } from 'react';
import { onForegroundChange } from '@/device/clock';

const today = () => localDayOf(localStartOf(new Date()));

/** Such as `2027-03-31`. The app may sit in the background from one day into the next. */
export const useToday = () => useSyncExternalStore(onForegroundChange, today);
