import type { Load, Plan, Routine, Target, Unit } from '@tracker/core/formats/schemas';
import type { Cue } from '@tracker/core/live/cues';
import { countedMsOf, type LaneProgress } from '@tracker/core/live/lane';
import { leadOf, type Progress } from '@tracker/core/live/progress';
import {
  isExercise,
  msOfSpan,
  spansBackFrom,
  upcomingStep,
  type Span,
} from '@tracker/core/live/spans';
import { isRotating } from '@tracker/core/plan/plan';
import { loadOf } from '@tracker/core/plan/race';
import type { RoundStep } from '@tracker/core/plan/round';
import { countedBlocks, hasFixedLength, hasScore } from '@tracker/core/plan/routine';
import { isAsBefore, stepAfter, type Step } from '@tracker/core/plan/steps';
import { gapAtSplit, type Reference } from '@tracker/core/results/reference';
import { MINUTE_MS, wholeSeconds } from '@tracker/core/seconds';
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

function spokenAmount(words: Words, { value, unit }: Target | Load): string {
  const counted = (key: Unit | Load['unit'] | 'minutes', count: number) =>
    words.t(`spoken.${key}`, { count, number: words.number(count) });
  if (unit === 'meters' && value % 1000 === 0) return counted('km', value / 1000);
  if (unit !== 'seconds' || (value < 100 && value !== 60)) return counted(unit, value);
  return listed(
    counted('minutes', Math.floor(value / 60)),
    value % 60 > 0 && counted('seconds', value % 60),
  );
}

const spokenLength = (words: Words, ms: number | undefined) =>
  ms ? spokenAmount(words, { value: ms / 1000, unit: 'seconds' }) : undefined;

function spokenStep(words: Words, step: RoundStep): string {
  const { t } = words;
  const { target, durationMs, item, covers } = step;
  if (step.kind === 'round')
    return sentences(...(covers ?? []).map(covered => spokenStep(words, covered)));
  const load = loadOf(item);
  const weight = load && spokenAmount(words, load);
  return listed(
    words.numberedName(step),
    target ? spokenAmount(words, target) : spokenLength(words, durationMs),
    item.maxUnit && t('spoken.max'),
    load?.count ? t('spoken.perHand', { load: weight }) : weight,
    item.note,
  );
}

/** What a block or a round begins with. */
function spokenOpening(
  words: Words,
  routine: Routine,
  { block, round, kind, inRound, index, section }: Step,
): Sentence {
  const { t } = words;
  const time = spokenLength(words, section.capMs);
  if (index === section.from)
    return sentences(
      words.blockPlace(routine, block),
      time && t(block.isOpen ? 'spoken.amrap' : 'spoken.cap', { time }),
    );
  if (round === 1 || (inRound.position > 1 && kind !== 'round')) return undefined;
  return round === block.rounds ? t('spoken.lastRound') : t('spoken.round', { round });
}

function spokenExercise(words: Words, plan: Plan, step: Step): Sentence {
  if (isRotating(plan, step)) return words.t(step.position > 1 ? 'spoken.rotate' : 'workout.work');
  return !isAsBefore(step) && spokenStep(words, step);
}

/** Only a long one is worth its length. */
function spokenRest(words: Words, { durationMs = 0, fillsTime }: Step): string {
  return listed(
    words.t('workout.rest'),
    !fillsTime && durationMs >= MINUTE_MS && spokenLength(words, durationMs),
  );
}

function whatToDo(words: Words, plan: Plan, open: Span): string {
  const { t } = words;
  const { routine } = plan;
  if (isExercise(open))
    return sentences(
      spokenOpening(words, routine, open.step),
      spokenExercise(words, plan, open.step),
    );
  if (open.kind === 'sheet') return t('spoken.enterValues');
  const upcoming = upcomingStep(routine, open);
  const next = upcoming?.kind === 'rest' ? stepAfter(routine, upcoming) : upcoming;
  return sentences(
    open.kind === 'preStart' && t('live.getReady'),
    open.kind === 'phase' && spokenRest(words, open.step),
    // A countdown says the rest as the work starts, which may be only seconds away.
    next?.item.name &&
      !isRotating(plan, next) &&
      t('spoken.next', {
        step: open.lengthMs
          ? words.numberedName(next.covers?.[0] ?? next)
          : spokenStep(words, next),
      }),
  );
}

/** The phase that a tap has just ended, unless the plan set its length. */
function splitIn(words: Words, { last: span }: LaneProgress, reference: Reference | undefined) {
  if (
    !span ||
    !isExercise(span) ||
    span.cut ||
    span.isSkipped ||
    span.lengthMs ||
    span.end.clock === span.windowClock
  )
    return {};
  return {
    split: listed(
      span.step.kind === 'round' ? words.t('spoken.roundTime') : words.numberedName(span.step),
      spokenTime(words, wholeSeconds(msOfSpan(span))),
    ),
    gap: reference && spokenGap(words, gapAtSplit(span, reference)),
  };
}

/** The count before a switch is tones alone, and so are a class's many taps between start and finish. */
export function hasWords({ kind, lane, progress }: Cue): boolean {
  return kind !== 'count' && !(kind === 'next' && lane !== undefined && progress.lanes[lane]?.open);
}

/** Nothing where the plan sets the length, or a score decides. */
const spokenTotal = (words: Words, { routine }: Plan, lane: LaneProgress) =>
  !hasScore(routine) &&
  !countedBlocks(routine).every(hasFixedLength) &&
  spokenTime(words, wholeSeconds(countedMsOf(lane)));

/** An open block's rounds, as the taps counted them. */
function spokenCap({ t }: Words, { last }: LaneProgress): Sentence {
  if (!last?.isCapped) return undefined;
  const { block, round, inRound } = last.step;
  const short = spansBackFrom(
    last,
    span => span.step.block === block && !!(span.isSkipped ?? span.cut),
  ).map(({ step }) => step.round);
  const count = round - new Set(inRound.position < inRound.count ? [...short, round] : short).size;
  return listed(t('spoken.zero'), block.isOpen && t('workout.rounds', { count }));
}

/** Somebody's start or finish in a class at their own pace. */
function spokenForLane(words: Words, plan: Plan, { lane = -1, progress, kind }: Cue): Sentence {
  const [people, own] = [plan.lanes[lane]?.people, progress.lanes[lane]];
  if (!people || !own) return undefined;
  const name = words.people(people);
  if (!own.open) return listed(name, spokenTotal(words, plan, own) || words.t('people.finished'));
  return kind === 'rest' ? listed(name, words.t('workout.rest')) : words.t('spoken.go', { name });
}

/** Without the target, of which some is already done. */
function spokenResumption(words: Words, { lanes }: Progress): string {
  const open = lanes[0]?.open;
  const isInPhase = open?.kind === 'phase' && lanes.length === 1;
  return sentences(words.t('spoken.resumed'), isInPhase && words.numberedName(open.step));
}

/** What the voice says for a cue. */
export function spokenCue(
  words: Words,
  plan: Plan,
  cue: Cue,
  reference: Reference | undefined,
): string {
  const { t } = words;
  const { kind, progress } = cue;
  const lane = leadOf(progress);
  const { open } = lane;
  if (kind === 'pause') return t('live.paused');
  if (kind === 'resume') return spokenResumption(words, progress);
  if (progress.lanes.length > 1) {
    const forLane = spokenForLane(words, plan, cue);
    return open ? forLane || whatToDo(words, plan, open) : sentences(forLane, t('spoken.finished'));
  }
  if (kind === 'halfway' || kind === 'zero') return t(`spoken.${kind}`);
  const { split, gap } = kind === 'begin' ? {} : splitIn(words, lane, reference);
  if (open)
    return sentences(spokenCap(words, lane), listed(split, gap), whatToDo(words, plan, open));
  const total = spokenTotal(words, plan, lane);
  return sentences(spokenCap(words, lane), t('spoken.finished'), total && listed(total, gap));
}
