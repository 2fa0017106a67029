import { isSomeoneElse } from '@tracker/core/plan/people';
import { Text } from '@tracker/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { announce } from '@/device/screenReader';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { describeSpan, describeUpcoming } from './phaseWords';
import { usePeople, useShown } from './useShown';

/** Changes with the phase, and not with a pause or a mark. */
function useStage() {
  return useShown(
    useShallow(({ open: { kind, step, isLastSheet } }) => ({ kind, step, isLastSheet })),
  );
}

const usePlan = () =>
  useShown(useShallow(({ session: { name, routine, lanes } }) => ({ name, routine, lanes })));

type StatusProps = { status: string; position?: string; announcement: string };

function Status({ status, position, announcement }: StatusProps) {
  const words = useWords();
  const { t } = words;
  const people = usePeople();
  const paused = useShown(({ progress }) => progress.pause !== undefined) && t('live.paused');
  useEffect(() => announce(paused || announcement), [paused, announcement]);
  return (
    <Text
      variant="overline"
      tone={paused ? 'ink' : 'chalk-soft'}
      testID="live-status"
      className={`overflow-hidden rounded-tile px-3 py-1 text-center ${paused ? 'bg-chalk' : ''}`}
    >
      {dotted(
        isSomeoneElse(people) && t('live.for', { people: words.people(people) }),
        paused || status,
        position,
      )}
    </Text>
  );
}

/** With more, a round's exercises run on in one paragraph. */
const MOST_LISTED = 5;

const TYPE = {
  roomy: { name: 'display', longName: 'title', longest: 13, demand: 'figure', height: 'min-h-9' },
  tight: { name: 'title', longName: 'dialog', longest: 15, demand: 'dialog', height: 'min-h-7' },
  short: { name: 'dialog', longName: 'heading', longest: 21, demand: 'dialog', height: 'min-h-7' },
  crowded: { name: 'dialog', longName: 'heading', longest: 15, demand: 'heading', height: '' },
} as const;

export type Room = keyof typeof TYPE;

/** The name is as large as its length and the screen allow, to be read from across the floor. */
export function PhaseHeading({ room }: { room: Room }) {
  const plan = usePlan();
  const { status, position, name, target, load, lines } = describeSpan(
    useWords(),
    plan,
    useStage(),
  );
  const type = TYPE[room];
  const isOneLine = room === 'crowded';
  return (
    <View className="items-center" aria-live="polite">
      <Status status={status} position={position} announcement={dotted(name, target, position)} />
      <View className={`max-w-full items-center ${isOneLine ? 'h-7 flex-row gap-2' : ''}`}>
        <Text
          variant={name.length > type.longest ? type.longName : type.name}
          tone="chalk"
          role="heading"
          numberOfLines={isOneLine ? 1 : undefined}
          testID="live-phase-name"
          className="max-w-full shrink text-center"
        >
          {name}
        </Text>
        <View
          className={`flex-row justify-center gap-x-3 ${isOneLine ? '' : 'flex-wrap'} ${lines ? '' : type.height}`}
        >
          <Text variant={type.demand} tone="flame-bright" tabular testID="live-phase-target">
            {target}
          </Text>
          {load !== undefined && (
            <Text variant={type.demand} tone="chalk-soft" tabular testID="live-phase-load">
              {load}
            </Text>
          )}
        </View>
      </View>
      {lines && (
        <Text
          variant={room === 'roomy' ? 'dialog' : 'heading'}
          tone="flame-bright"
          testID="live-round-list"
          className="text-center"
        >
          {lines.join(room === 'roomy' && lines.length <= MOST_LISTED ? '\n' : ', ')}
        </Text>
      )}
    </View>
  );
}

export function UpNext({ room }: { room: Room }) {
  const words = useWords();
  const plan = usePlan();
  const next = describeUpcoming(words, plan, useStage());
  return (
    <View
      className={`min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-input bg-charcoal-raised px-3 ${room === 'short' ? 'py-0.5' : 'py-2'}`}
    >
      <Text variant="overline" tone="chalk-soft">
        {words.t(next ? 'live.upNext' : 'live.lastPhase')}
      </Text>
      {next !== undefined && (
        <Text
          variant={room === 'short' ? 'label' : 'heading'}
          tone="chalk"
          testID="live-up-next"
          className="min-w-0 shrink"
        >
          {next}
        </Text>
      )}
    </View>
  );
}
