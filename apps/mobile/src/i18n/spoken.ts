import type { Plan, Routine, Target } from '@tracker/core/formats/schemas';
import type { Cue } from '@tracker/core/live/cues';
import { countedMsOf, type LaneProgress } from '@tracker/core/live/lane';
import { leadOf, type Progress } from '@tracker/core/live/progress';
import { isExercise, msOfSpan, upcomingStep, type Span } from '@tracker/core/live/spans';
import { isLoadPerHand } from '@tracker/core/plan/race';
import { fixedLengthMs } from '@tracker/core/plan/routine';
import { stepAfter, type Step } from '@tracker/core/plan/steps';
import { gapAtSplit, type Reference } from '@tracker/core/results/reference';
import { wholeSeconds } from '@tracker/core/seconds';
import type { Words } from './words';

type Sentence = string | false | undefined;

/** A German voice reads a number before a full stop as an ordinal, so there a comma stands instead. */
function sentences(...parts: Sentence[]): string {
  return parts
    .filter(part => typeof part === 'string' && part !== '')
    .reduce<string>(
      (text, part) => (text ? `${text}${/\d$/.test(text) ? ',' : '.'} ${part}` : String(part)),
      '',
    );
}

const listed = (...parts: Sentence[]) => parts.filter(Boolean).join(', ');

/** As people say it: "forty-five seconds", "five twenty", "five oh five". */
export function spokenTime({ t }: Words, totalSeconds: number): string {
  const word = (count: number) => t('spoken.numbers').split(' ')[count] ?? String(count);
  const counted = (unit: 'hours' | 'minutes' | 'seconds', count: number) =>
    t(`spoken.${unit}`, { count, number: word(count) });
  const [hours, minutes, seconds] = [
    Math.floor(totalSeconds / 3600),
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ];
  if (hours === 0 && minutes > 0 && seconds > 0)
    return t(seconds < 10 ? 'spoken.minutesAndFew' : 'spoken.minutesAndSeconds', {
      minutes: word(minutes),
      seconds: word(seconds),
    });
  return listed(
    hours > 0 && counted('hours', hours),
    minutes > 0 && counted('minutes', minutes),
    (seconds > 0 || totalSeconds === 0) && counted('seconds', seconds),
  );
}

function spokenGap(words: Words, seconds: number | undefined): Sentence {
  const { t } = words;
  if (!seconds) return seconds === 0 && t('spoken.level');
  const size = Math.abs(seconds);
  const gap = size < 60 ? t('spoken.numbers').split(' ')[size] : spokenTime(words, size);
  return t(seconds < 0 ? 'spoken.ahead' : 'spoken.behind', { gap });
}

function spokenAmount({ t, number }: Words, { value, unit }: Target): string {
  const counted = (key: Target['unit'] | 'kilometers' | 'minutes', count: number) =>
    t(`spoken.${key}`, { count, number: number(count) });
  if (unit === 'meters' && value % 1000 === 0) return counted('kilometers', value / 1000);
  return unit === 'seconds' && value % 60 === 0
    ? counted('minutes', value / 60)
    : counted(unit, value);
}

const nameOf = (words: Words, step: Step) => words.numberedName(step);

function spokenStep(words: Words, step: Step): string {
  const { durationMs, item: exercise } = step;
  const target: Target | undefined =
    step.target ?? (durationMs ? { value: durationMs / 1000, unit: 'seconds' } : undefined);
  const load = exercise.loadKg
    ? spokenAmount(words, { value: exercise.loadKg, unit: 'kg' })
    : undefined;
  return listed(
    nameOf(words, step),
    target && spokenAmount(words, target),
    load && isLoadPerHand(exercise) ? words.t('spoken.perHand', { load }) : load,
  );
}

function spokenRound({ t }: Words, { round, rounds, inRound }: Step): Sentence {
  if (round === 1 || inRound.position > 1) return undefined;
  return round === rounds ? t('spoken.lastRound') : t('spoken.round', { round });
}

function whatToDo(words: Words, routine: Routine, open: Span): string {
  const { t } = words;
  if (isExercise(open))
    return sentences(spokenRound(words, open.step), spokenStep(words, open.step));
  if (open.kind === 'sheet') return t('spoken.enterValues');
  const upcoming = upcomingStep(routine, open);
  const next = upcoming?.kind === 'rest' ? stepAfter(routine, upcoming) : upcoming;
  return sentences(
    open.kind === 'preStart' && t('live.getReady'),
    open.kind !== 'preStart' && open.lengthMs !== undefined && t('workout.rest'),
    // A countdown says the rest as the work starts, which may be only seconds away.
    next?.item.name &&
      t('spoken.next', { step: open.lengthMs ? nameOf(words, next) : spokenStep(words, next) }),
  );
}

/** The phase that a tap has just ended, unless the plan set its length. */
function splitIn(words: Words, { last: span }: LaneProgress, reference: Reference | undefined) {
  if (!span || !isExercise(span) || span.cut || span.lengthMs) return {};
  return {
    split: listed(nameOf(words, span.step), spokenTime(words, wholeSeconds(msOfSpan(span)))),
    gap: reference && spokenGap(words, gapAtSplit(span, reference)),
  };
}

/** The count before a switch is tones alone, and so are a class's many taps between start and finish. */
export function hasWords({ kind, lane, progress }: Cue): boolean {
  return kind !== 'count' && !(kind === 'next' && lane !== undefined && progress.lanes[lane]?.open);
}

const spokenTotal = (words: Words, lane: LaneProgress) =>
  spokenTime(words, wholeSeconds(countedMsOf(lane)));

/** Somebody's start or finish in a class at their own pace. */
function spokenForLane(words: Words, { lanes }: Plan, { lane = -1, progress }: Cue): Sentence {
  const [people, own] = [lanes[lane]?.people, progress.lanes[lane]];
  if (!people || !own) return undefined;
  const name = words.people(people);
  return own.open ? words.t('spoken.go', { name }) : listed(name, spokenTotal(words, own));
}

/** Without the target, of which some is already done. */
function spokenResumption(words: Words, { lanes }: Progress): string {
  const open = lanes[0]?.open;
  const isInPhase = open?.kind === 'phase' && lanes.length === 1;
  return sentences(words.t('spoken.resumed'), isInPhase && nameOf(words, open.step));
}

/** What the voice says for a cue. */
export function spokenCue(
  words: Words,
  plan: Plan,
  cue: Cue,
  reference: Reference | undefined,
): string {
  const { t } = words;
  const { routine } = plan;
  const { kind, progress } = cue;
  const lane = leadOf(progress);
  const { open } = lane;
  if (kind === 'pause') return t('live.paused');
  if (kind === 'resume') return spokenResumption(words, progress);
  if (progress.lanes.length > 1) {
    const forLane = spokenForLane(words, plan, cue);
    return open
      ? forLane || whatToDo(words, routine, open)
      : sentences(forLane, t('spoken.finished'));
  }
  if (kind === 'halfway' || kind === 'zero') return t(`spoken.${kind}`);
  const { split, gap } = kind === 'begin' ? {} : splitIn(words, lane, reference);
  if (open) return sentences(listed(split, gap), whatToDo(words, routine, open));
  return sentences(
    t('spoken.finished'),
    !fixedLengthMs(routine) && listed(spokenTotal(words, lane), gap),
  );
}
