import { Text } from '@tracker/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce } from '@/device/screenReader';
import { dotted, useWords } from '@/i18n/words';
import { describeSpan } from './phaseWords';
import { useShown } from './useShown';

function useDescription<Part extends keyof ReturnType<typeof describeSpan>>(part: Part) {
  const words = useWords();
  const routine = useShown(({ session }) => session.routine);
  const open = useShown(live => live.open);
  return describeSpan(words, routine, open)[part];
}

function Status() {
  const { t } = useTranslation();
  const isPaused = useShown(({ progress }) => progress.pause !== undefined);
  const [status, position] = [useDescription('status'), useDescription('position')];
  return (
    <Text
      variant="overline"
      tone={isPaused ? 'ink' : 'chalk-soft'}
      testID="live-status"
      className={`overflow-hidden rounded-tile px-3 py-1 text-center ${isPaused ? 'bg-chalk' : ''}`}
    >
      {dotted(isPaused ? t('live.paused') : status, position)}
    </Text>
  );
}

/** As large as the name and the screen allow, to be read from across the floor. */
function Name({ isRoomy }: { isRoomy: boolean }) {
  const name = useDescription('name');
  const [large, small, longest] = isRoomy
    ? (['display', 'title', 13] as const)
    : (['title', 'dialog', 15] as const);
  return (
    <Text
      variant={name.length > longest ? small : large}
      tone="chalk"
      role="heading"
      testID="live-phase-name"
      className="max-w-full text-center"
    >
      {name}
    </Text>
  );
}

function Demand({ part, isRoomy }: { part: 'target' | 'load'; isRoomy: boolean }) {
  const text = useDescription(part);
  if (part === 'load' && !text) return null;
  return (
    <Text
      variant={isRoomy ? 'figure' : 'dialog'}
      tone={part === 'target' ? 'flame-bright' : 'chalk-soft'}
      tabular
      testID={`live-phase-${part}`}
    >
      {text}
    </Text>
  );
}

/** Says what `aria-live` says elsewhere. */
function Announcement() {
  const { t } = useTranslation();
  const isPaused = useShown(({ progress }) => progress.pause !== undefined);
  const phase = dotted(
    useDescription('name'),
    useDescription('target'),
    useDescription('position'),
  );
  const text = isPaused ? t('live.paused') : phase;
  useEffect(() => announce(text), [text]);
  return null;
}

export function PhaseHeading({ isRoomy }: { isRoomy: boolean }) {
  return (
    <View className="items-center" aria-live="polite">
      <Announcement />
      <Status />
      <Name isRoomy={isRoomy} />
      <View
        className={`flex-row flex-wrap justify-center gap-x-3 ${isRoomy ? 'min-h-9' : 'min-h-7'}`}
      >
        <Demand part="target" isRoomy={isRoomy} />
        <Demand part="load" isRoomy={isRoomy} />
      </View>
    </View>
  );
}

export function UpNext() {
  const { t } = useTranslation();
  const next = useDescription('next');
  return (
    <View className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-input bg-charcoal-raised px-3 py-2">
      <Text variant="overline" tone="chalk-soft">
        {t(next ? 'live.upNext' : 'live.lastPhase')}
      </Text>
      {next !== undefined && (
        <Text variant="heading" tone="chalk" testID="live-up-next" className="min-w-0 shrink">
          {next}
        </Text>
      )}
    </View>
  );
}
