import count from '../../../assets/sounds/count.wav';
import end from '../../../assets/sounds/end.wav';
import halfway from '../../../assets/sounds/halfway.wav';
import next from '../../../assets/sounds/next.wav';
import rest from '../../../assets/sounds/rest.wav';
import work from '../../../assets/sounds/work.wav';

export type Beep = 'work' | 'rest' | 'end' | 'count' | 'halfway' | 'next';

/** Each plays its sound from the start, and rejects if it cannot. */
export type Beeper = Record<Beep, () => Promise<void>>;

export const loadEachBeep = (load: (asset: number) => Beeper[Beep]): Beeper => ({
  work: load(work),
  rest: load(rest),
  end: load(end),
  count: load(count),
  halfway: load(halfway),
  next: load(next),
});
