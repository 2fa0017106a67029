import { Text } from '@tracker/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { announce } from '@/device/screenReader';
import { dotted, useWords } from '@/i18n/words';
import { describeSpan, describeUpcoming } from './phaseWords';
import { useShown } from './useShown';

/** Changes with the phase, and not with a pause or a mark. */
function useStage() {
  return useShown(
    useShallow(({ open: { kind, step, isLastSheet } }) => ({ kind, step, isLastSheet })),
  );
}

type StatusProps = { status: string; position?: string; announcement: string };

function Status({ status, position, announcement }: StatusProps) {
  const { t } = useWords();
  const paused = useShown(({ progress }) => progress.pause !== undefined) && t('live.paused');
  useEffect(() => announce(paused || announcement), [paused, announcement]);
  return (
    <Text
      variant="overline"
      tone={paused ? 'ink' : 'chalk-soft'}
      testID="live-status"
      className={`overflow-hidden rounded-tile px-3 py-1 text-center ${paused ? 'bg-chalk' : ''}`}
    >
      {dotted(paused || status, position)}
    </Text>
  );
}

/** The name is as large as its length and the screen allow, to be read from across the floor. */
export function PhaseHeading({ isRoomy }: { isRoomy: boolean }) {
  const routine = useShown(({ session }) => session.routine);
  const { status, position, name, target, load } = describeSpan(useWords(), routine, useStage());
  const [large, small, longest] = isRoomy
    ? (['display', 'title', 13] as const)
    : (['title', 'dialog', 15] as const);
  const demand = isRoomy ? 'figure' : 'dialog';
  return (
    <View className="items-center" aria-live="polite">
      <Status status={status} position={position} announcement={dotted(name, target, position)} />
      <Text
        variant={name.length > longest ? small : large}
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
        <Text variant={demand} tone="flame-bright" tabular testID="live-phase-target">
          {target}
        </Text>
        {load !== undefined && (
          <Text variant={demand} tone="chalk-soft" tabular testID="live-phase-load">
            {load}
          </Text>
        )}
      </View>
    </View>
  );
}

export function UpNext() {
  const words = useWords();
  const routine = useShown(({ session }) => session.routine);
  const next = describeUpcoming(words, routine, useStage());
  return (
    <View className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-input bg-charcoal-raised px-3 py-2">
      <Text variant="overline" tone="chalk-soft">
        {words.t(next ? 'live.upNext' : 'live.lastPhase')}
      </Text>
      {next !== undefined && (
        <Text variant="heading" tone="chalk" testID="live-up-next" className="min-w-0 shrink">
          {next}
        </Text>
      )}
    </View>
  );
}
