import type { Routine } from '@tracker/core/formats/schemas';
import { hasStations, type Command } from '@tracker/core/live/session';
import { Button, type ButtonProps } from '@tracker/ui';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { moveOn } from './finish';
import { RecoveryOffer } from './Hints';
import { useLiveLayout } from './layout';
import { nextLabelOf } from './phaseWords';
import { useAllows, useShown } from './useShown';

type CommandType = Exclude<Command['type'], 'mark' | 'unmark' | 'skipFor'>;

const NARROW_WIDTH = 380;

/** Four must fit beside each other, in any language. */
export function useControlSize() {
  const { sideWidth, clockWidth } = useLiveLayout();
  return (sideWidth ?? clockWidth) < NARROW_WIDTH ? 'narrow' : 'stacked';
}

export function Control({ type, ...props }: ButtonProps & { type: CommandType }) {
  const isAllowed = useAllows(type);
  return (
    <Button
      disabled={!isAllowed}
      size={useControlSize()}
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

/** There only from an Undo to the next tap. */
export function Redo({ size }: Pick<ButtonProps, 'size'>) {
  const { t } = useWords();
  return (
    useAllows('redo') && (
      <Button
        size={size}
        look="light"
        icon="redo"
        label={t('live.redo')}
        testID="live-redo"
        onPress={() => send({ type: 'redo' })}
      />
    )
  );
}

function Next() {
  const { t } = useWords();
  const label = useShown(({ session, open }) => nextLabelOf(session.routine, open));
  return (
    <Control
      type="next"
      size="giant"
      look="primary"
      className=""
      label={t(label)}
      onPress={() => moveOn(t, 'next')}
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
      <Redo size="small" />
      <View className="flex-row gap-1">
        <Control type="undo" icon="undo" label={t('common.undo')} testID="live-undo" />
        {hasStations(routine) && (
          <Control type="skip" icon="skip" label={t('live.skip')} testID="live-skip" />
        )}
        <PauseOrResume />
        {hasStations(routine) && (
          <Control
            type="endPhase"
            icon="endPhase"
            label={t('live.endPhase')}
            testID="live-end-phase"
            onPress={() => moveOn(t, 'endPhase')}
          />
        )}
      </View>
      <View>
        <Next />
        {/* Next cannot be used until it is answered, and here it pushes no clock out of view. */}
        <RecoveryOffer className="absolute inset-x-0 bottom-0 min-h-24" />
      </View>
    </View>
  );
}
