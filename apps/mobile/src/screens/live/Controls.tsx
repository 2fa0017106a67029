import { allows, hasTransitions, upcomingStep, type Command, type Routine } from '@tracker/core';
import { Button, type ButtonProps } from '@tracker/ui';
import { useTranslation } from 'react-i18next';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { send } from '@/stores/live';
import { useShown } from './useShown';

type CommandType = Exclude<Command['type'], 'mark'>;

// A wet thumb slides: the press still counts well outside the button.
const SLIDE_ALLOWANCE = 60;

function Control({ type, ...props }: ButtonProps & { type: CommandType }) {
  const isAllowed = useShown(({ session, progress }) => allows(session, progress, type));
  // A browser sends no click after a touch that slid, so there the touch itself is the press.
  function pressByTouch(event: GestureResponderEvent) {
    if (event.cancelable) event.preventDefault();
    send({ type });
  }
  return (
    <Button
      disabled={!isAllowed}
      size="stacked"
      look="onDark"
      className="flex-1"
      pressRetentionOffset={SLIDE_ALLOWANCE}
      onPress={() => send({ type })}
      onTouchEnd={Platform.OS === 'web' ? pressByTouch : undefined}
      {...props}
    />
  );
}

function PauseOrResume() {
  const { t } = useTranslation();
  return useShown(({ progress }) => progress.pause !== undefined) ? (
    <Control type="resume" look="light" icon="play" label={t('live.resume')} testID="live-resume" />
  ) : (
    <Control type="pause" icon="pause" label={t('workout.pause')} testID="live-pause" />
  );
}

function Next({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const completes = useShown(
    ({ open }) => routine.mode !== 'circuit' && !upcomingStep(routine, open),
  );
  return (
    <Control
      type="next"
      size="giant"
      look="primary"
      className=""
      label={t(completes ? 'live.complete' : 'live.next')}
      testID="live-next"
    />
  );
}

/** Each control keeps its place in every state: what cannot be used is dimmed, never removed. */
export function Controls({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-4 pb-3 pt-2 web:touch-none">
      <View className="flex-row gap-2">
        <Control type="undo" icon="undo" label={t('common.undo')} testID="live-undo" />
        <PauseOrResume />
        {hasTransitions(routine) && (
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
