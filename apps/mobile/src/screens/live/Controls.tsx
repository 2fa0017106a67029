import { allows, rulesOf, upcomingStep, type Command, type Routine } from '@tracker/core';
import { Button, type ButtonProps } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { useShown } from './useShown';

type CommandType = Exclude<Command['type'], 'mark' | 'unmark'>;

export function Control({ type, ...props }: ButtonProps & { type: CommandType }) {
  const isAllowed = useShown(({ session, progress }) => allows(session, progress, type));
  return (
    <Button
      disabled={!isAllowed}
      size="stacked"
      look="onDark"
      className="flex-1"
      allowsSliding
      onPress={() => send({ type })}
      {...props}
    />
  );
}

export function PauseOrResume() {
  const { t } = useWords();
  return useShown(({ progress }) => progress.pause !== undefined) ? (
    <Control type="resume" look="light" icon="play" label={t('live.resume')} testID="live-resume" />
  ) : (
    <Control type="pause" icon="pause" label={t('workout.pause')} testID="live-pause" />
  );
}

function Next({ routine }: { routine: Routine }) {
  const { t } = useWords();
  const completes = useShown(
    ({ open }) => !rulesOf(routine).hasSheets && !upcomingStep(routine, open),
  );
  return (
    <Control
      type="next"
      size="giant"
      look="primary"
      className=""
      label={t(completes ? 'live.complete' : routine.isEmom ? 'common.done' : 'live.next')}
      testID="live-next"
    />
  );
}

/** Each control keeps its place in every state: what cannot be used is dimmed, never removed. */
export function Controls({ routine, isLocked }: { routine: Routine; isLocked: boolean }) {
  const { t } = useWords();
  return (
    <View
      aria-hidden={isLocked}
      className={`gap-2 px-4 pb-3 pt-2 web:touch-none ${isLocked ? 'opacity-0' : ''}`}
    >
      <View className="flex-row gap-2">
        <Control type="undo" icon="undo" label={t('common.undo')} testID="live-undo" />
        <PauseOrResume />
        {rulesOf(routine).hasTransitions && (
          <Control
            type="endPhase"
            icon="endPhase"
            label={t('live.endPhase')}
            testID="live-end-phase"
          />
        )}
      </View>
      <Next routine={routine} />
    </View>
  );
}
