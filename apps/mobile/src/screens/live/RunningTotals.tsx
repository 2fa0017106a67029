import type { Routine } from '@tracker/core/formats/schemas';
import { leadOf } from '@tracker/core/live/progress';
import { horizonOf } from '@tracker/core/live/spans';
import { hasRounds } from '@tracker/core/plan/routine';
import { outlookOf, type Reference } from '@tracker/core/results/reference';
import { formatDifference, formatSeconds } from '@tracker/core/seconds';
import { Text, type TextProps } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClockText, useOnTheSecond } from '@/hooks/useClockText';
import { useWords } from '@/i18n/words';
import type { Room } from './PhaseHeading';
import { useLaneClock } from './useLane';
import { useShown } from './useShown';

type Size = Pick<TextProps, 'variant'>;

function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="grow items-center justify-between">
      <Text variant="overline" tone="chalk-soft" className="text-center">
        {label}
      </Text>
      {children}
    </View>
  );
}

function TotalClock({ variant }: Size) {
  const text = useLaneClock();
  return (
    <Text
      variant={variant}
      tabular
      tone="chalk"
      testID="live-total-time"
      className="self-stretch text-center"
    >
      {text}
    </Text>
  );
}

function TimeLeft({ routine, variant }: Size & { routine: Routine }) {
  const progress = useShown(live => live.progress);
  const open = useShown(live => live.open);
  const text = useClockText({
    progress,
    fromMs: open.kind === 'preStart' ? undefined : open.start.clock,
    countdownMs: horizonOf(routine, open)?.ms,
  });
  return (
    <Text variant={variant} tabular tone="chalk" testID="live-time-left">
      {text}
    </Text>
  );
}

function Round({ variant }: Size) {
  const text = useShown(
    ({
      open: {
        step: { round, block },
      },
    }) => (block.isOpen ? `${round}` : `${round}/${block.rounds}`),
  );
  return (
    <Text variant={variant} tone="chalk" testID="live-round">
      {text}
    </Text>
  );
}

function useOutlook<Figure extends 'gap' | 'finishSeconds'>(reference: Reference, figure: Figure) {
  const progress = useShown(live => live.progress);
  const lane = leadOf(progress);
  return useOnTheSecond(
    progress,
    lane.origin?.clock,
    clock => outlookOf(lane, reference, clock)[figure],
  );
}

function ProjectedFinish({ reference }: { reference: Reference }) {
  return (
    <Text variant="dialog" tone="chalk" tabular testID="live-projected">
      {formatSeconds(useOutlook(reference, 'finishSeconds'))}
    </Text>
  );
}

function Outlook({ reference, variant }: Size & { reference: Reference }) {
  const { t, outcome } = useWords();
  const gap = useOutlook(reference, 'gap');
  const { kind, totalSeconds, score } = reference;
  const standing = gap === undefined ? 'Total' : gap < 0 ? 'Ahead' : gap > 0 ? 'Behind' : 'Level';
  return (
    <>
      <Labelled label={t(`live.${kind}${standing}`)}>
        <Text
          variant={variant}
          tabular
          tone={standing === 'Ahead' ? 'gain-bright' : 'chalk'}
          testID="live-gap"
        >
          {gap === undefined ? outcome({ ms: totalSeconds * 1000, score }) : formatDifference(gap)}
        </Text>
      </Labelled>
      {kind === 'goal' && gap !== undefined && (
        <Labelled label={t('live.projected')}>
          <ProjectedFinish reference={reference} />
        </Labelled>
      )}
    </>
  );
}

type RunningTotalsProps = {
  routine: Routine;
  reference: Reference | undefined;
  room: Room;
};

/** A countdown leads with its round and the time left, to be read from across a gym. */
export function RunningTotals({ routine, reference, room }: RunningTotalsProps) {
  const { t } = useWords();
  const horizon = useShown(({ open }) => horizonOf(routine, open)?.kind);
  const showsRound = useShown(
    ({ open: { step } }) => hasRounds(step.block) && step.kind !== 'round',
  );
  const countsDown = horizon !== undefined;
  const usual = room === 'crowded' || (room === 'short' && reference) ? 'dialog' : 'figure';
  const variant = countsDown && !reference && room === 'roomy' ? 'display' : usual;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {showsRound && (
        <Labelled label={t('live.round')}>
          <Round variant={variant} />
        </Labelled>
      )}
      {horizon && (
        <Labelled label={t(`live.${horizon}`)}>
          <TimeLeft routine={routine} variant={variant} />
        </Labelled>
      )}
      <Labelled label={t('workout.total')}>
        <TotalClock
          variant={
            countsDown || (room !== 'roomy' && reference?.kind === 'goal') ? 'dialog' : usual
          }
        />
      </Labelled>
      {reference && (
        <Outlook reference={reference} variant={room === 'short' ? 'dialog' : 'figure'} />
      )}
    </View>
  );
}
