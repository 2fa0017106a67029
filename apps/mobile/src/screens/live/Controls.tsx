import { allows, hasTransitions, upcomingStep, type Command, type Span } from '@tracker/core';
import { Button, type ButtonProps } from '@tracker/ui';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { useWords } from '@/i18n/words';
import { send, type Live } from '@/stores/live';

type CommandType = Exclude<Command['type'], 'mark'>;

// A wet thumb slides: the press still counts well outside the button.
const SLIDE_ALLOWANCE = 60;

function Control({ type, ...props }: ButtonProps & { type: CommandType }) {
  // A browser sends no click after a touch that slid, so there the touch itself is the press.
  function pressByTouch(event: GestureResponderEvent) {
    if (event.cancelable) event.preventDefault();
    send({ type });
  }
  return (
    <Button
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

/** Each control keeps its place in every state: what cannot be used is dimmed, never removed. */
export function Controls({ live: { session, progress }, open }: { live: Live; open: Span }) {
  const { t } = useWords();
  const { routine } = session;
  const command = (type: CommandType) => ({ type, disabled: !allows(session, progress, type) });
  const completes = routine.mode !== 'circuit' && !upcomingStep(routine, open);
  return (
    <View className="gap-2 px-4 pb-3 pt-2 web:touch-none">
      <View className="flex-row gap-2">
        <Control {...command('undo')} icon="undo" label={t('common.undo')} testID="live-undo" />
        {progress.pause ? (
          <Control
            {...command('resume')}
            look="light"
            icon="play"
            label={t('live.resume')}
            testID="live-resume"
          />
        ) : (
          <Control
            {...command('pause')}
            icon="pause"
            label={t('workout.pause')}
            testID="live-pause"
          />
        )}
        {hasTransitions(routine) && (
          <Control
            {...command('endPhase')}
            icon="endPhase"
            label={t('live.endPhase')}
            testID="live-end-phase"
          />
        )}
      </View>
      <Control
        {...command('next')}
        size="giant"
        look="primary"
        className=""
        label={t(completes ? 'live.complete' : 'live.next')}
        testID="live-next"
      />
    </View>
  );
}
