import end from '../../../assets/sounds/end.wav';
import rest from '../../../assets/sounds/rest.wav';
import work from '../../../assets/sounds/work.wav';

export type Beep = 'work' | 'rest' | 'end';

/** Each plays its sound from the start, and rejects if it cannot. */
export type Beeper = Record<Beep, () => Promise<void>>;

export const loadEachBeep = (load: (asset: number) => Beeper[Beep]): Beeper => ({
  work: load(work),
  rest: load(rest),
  end: load(end),
});
