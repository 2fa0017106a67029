import { clamp, sum } from '../collections';
import type { Phase, Stretch } from '../formats/schemas';

type Pauses = NonNullable<Stretch['pauses']>;

export function pausedMsOf({ pauses = [] }: Stretch): number {
  return sum(pauses.map(({ ms }) => ms));
}

/** Whatever lay beyond the new end comes to lie at it. `shiftMs` is how much earlier it now starts. */
function fitted<Kind extends Stretch & Pick<Phase, 'marks'>>(
  stretch: Kind,
  ms: number,
  pauses: Pauses,
  shiftMs = 0,
): Kind {
  const within = (offsetMs: number) => clamp(offsetMs, 0, ms);
  const marks = Object.entries(stretch.marks ?? {}).map(
    ([id, markMs]) => [id, within(markMs + shiftMs)] as const,
  );
  return {
    ...stretch,
    ms,
    pauses:
      pauses.length > 0
        ? pauses.map(pause => ({ ...pause, afterMs: within(pause.afterMs) }))
        : undefined,
    ...(marks.length > 0 && { marks: Object.fromEntries(marks) }),
  };
}

export function withLength<Kind extends Stretch>(stretch: Kind, ms: number): Kind {
  return fitted(stretch, ms, stretch.pauses ?? []);
}

/** Its manual pauses become one, where the first began. */
export function withPausedMs<Kind extends Stretch>(stretch: Kind, ms: number): Kind {
  const afterMs = stretch.pauses?.[0]?.afterMs ?? stretch.ms;
  return fitted(stretch, stretch.ms, ms > 0 ? [{ afterMs, ms }] : []);
}

/** Gives `first` the length `ms` and `second` the rest of their time. Pauses and marks stay when they happened. */
export function withBoundaryAt<First extends Stretch>(
  first: First,
  second: Phase,
  ms: number,
): [First, Phase] {
  const shifted = (pauses: Pauses, byMs: number) =>
    pauses.map(pause => ({ ...pause, afterMs: pause.afterMs + byMs }));
  const pauses = [...(first.pauses ?? []), ...shifted(second.pauses ?? [], first.ms)];
  const [before, after] = [
    pauses.filter(({ afterMs }) => afterMs <= ms),
    pauses.filter(({ afterMs }) => afterMs > ms),
  ];
  return [
    fitted(first, ms, before),
    fitted(second, first.ms + second.ms - ms, shifted(after, -ms), first.ms - ms),
  ];
}
