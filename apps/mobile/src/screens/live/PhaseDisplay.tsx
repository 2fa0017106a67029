import {
  breakdownOf,
  durationOf,
  formatDifference,
  formatSeconds,
  gapAtSplit,
  type Progress,
  type Routine,
  type Span,
  type Workout,
} from '@tracker/core';
import { Text, type Tone } from '@tracker/ui';
import { useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TotalClock, useClockText, type ClockSpec } from '@/components/LiveClock';
import { dotted, useWords } from '@/i18n/words';
import { describeSpan } from './phaseWords';

const WIDEST_CLOCK = 640;
const GUTTERS = 24;
const DIGIT_EM = 0.63;
const COLON_EM = 0.28;
const CLOCK_SIZE = { least: 80, shareOfHeight: 0.155 };
const ROOMY_HEIGHT = 720;

/** As large as the name and the screen allow, to be read from across the floor. */
function nameVariant({ length }: string, isRoomy: boolean) {
  if (isRoomy) return length > 13 ? 'title' : 'display';
  return length > 15 ? 'dialog' : 'title';
}

function PhaseClock({ tone, ...spec }: ClockSpec & { tone: Tone }) {
  const text = useClockText(spec);
  const { width, height } = useWindowDimensions();
  // Sized for at least mm:ss, so that it does not change at ten minutes.
  const ems =
    text.length > 5 ? (text.length - 2) * DIGIT_EM + 2 * COLON_EM : 4 * DIGIT_EM + COLON_EM;
  const widest = (Math.min(width, WIDEST_CLOCK) - GUTTERS) / ems;
  const size = Math.max(CLOCK_SIZE.least, height * CLOCK_SIZE.shareOfHeight);
  const fontSize = Math.floor(Math.min(size, widest));
  return (
    <Text
      variant="display"
      tone={tone}
      role="timer"
      testID="live-phase-time"
      allowFontScaling={false}
      className="-mx-3 text-center"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.1), letterSpacing: -0.03 * fontSize }}
    >
      {text}
    </Text>
  );
}

function BestFigure({ progress, best }: { progress: Progress; best: Workout }) {
  const { t } = useWords();
  const lastSplit = progress.closed.findLast(span => span.kind === 'phase');
  const gap = lastSplit && gapAtSplit(lastSplit, best);
  const label = gap === undefined ? 'best' : gap < 0 ? 'ahead' : gap > 0 ? 'behind' : 'level';
  return (
    <View className="flex-1 items-center">
      <Text variant="overline" tone="chalk-soft" className="text-center">
        {t(`live.${label}`)}
      </Text>
      <Text variant="figure" tone={label === 'ahead' ? 'flame-bright' : 'chalk'} testID="live-gap">
        {gap === undefined ? formatSeconds(breakdownOf(best).seconds.net) : formatDifference(gap)}
      </Text>
    </View>
  );
}

type PhaseDisplayProps = {
  routine: Routine;
  progress: Progress;
  open: Span;
  best: Workout | undefined;
  /** A group's chips, which get the room that large type would take. */
  chips: ReactNode;
};

export function PhaseDisplay({ routine, progress, open, best, chips }: PhaseDisplayProps) {
  const words = useWords();
  const { t } = words;
  const { status, position, name, target, load, next, isEffort } = describeSpan(
    words,
    routine,
    open,
  );
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT && !chips;
  const demandVariant = isRoomy ? 'figure' : 'dialog';
  const settled = useDeferredValue(progress);
  const isPaused = progress.pause !== undefined;
  return (
    <View className="gap-2">
      <View className="items-center" aria-live="polite">
        <Text
          variant="overline"
          tone={isPaused ? 'ink' : 'chalk-soft'}
          testID="live-status"
          className={`overflow-hidden rounded-tile px-3 py-1 text-center ${isPaused ? 'bg-chalk' : ''}`}
        >
          {dotted(isPaused ? t('live.paused') : status, position)}
        </Text>
        <Text
          variant={nameVariant(name, isRoomy)}
          tone="chalk"
          role="heading"
          testID="live-phase-name"
          className="max-w-full text-center"
        >
          {name}
        </Text>
        <View
          className={`flex-row flex-wrap justify-center gap-x-3 ${isRoomy ? 'min-h-9' : 'min-h-7'}`}
        >
          <Text variant={demandVariant} tone="flame-bright" tabular testID="live-phase-target">
            {target}
          </Text>
          {load !== undefined && (
            <Text variant={demandVariant} tone="chalk-soft" tabular testID="live-phase-load">
              {load}
            </Text>
          )}
        </View>
      </View>
      <PhaseClock
        progress={progress}
        fromMs={open.start.clock}
        countdownMs={durationOf(open)}
        tone={isPaused ? 'chalk-soft' : isEffort ? 'chalk' : 'flame-bright'}
      />
      {chips}
      <View className="flex-row">
        <View className="flex-1 items-center">
          <Text variant="overline" tone="chalk-soft">
            {t('workout.total')}
          </Text>
          <TotalClock
            progress={progress}
            variant="figure"
            tone="chalk"
            testID="live-total-time"
            className="self-stretch text-center"
          />
        </View>
        {best && <BestFigure progress={settled} best={best} />}
      </View>
      <View className="min-h-11 flex-row items-center justify-center gap-3 rounded-input bg-charcoal-raised px-4 py-2">
        <Text variant="overline" tone="chalk-soft">
          {t(next ? 'live.upNext' : 'live.lastPhase')}
        </Text>
        {next !== undefined && (
          <Text variant="heading" tone="chalk" testID="live-up-next" className="shrink">
            {next}
          </Text>
        )}
      </View>
    </View>
  );
}
