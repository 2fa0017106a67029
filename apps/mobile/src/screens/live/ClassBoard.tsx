import { lastTapperOf } from '@tracker/core/live/session';
import { shortNames } from '@tracker/core/plan/shortNames';
import { Button, Text } from '@tracker/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted, useWords } from '@/i18n/words';
import { ChipGrid } from './ChipGrid';
import { Control, PauseOrResume, Redo } from './Controls';
import { RecoveryOffer } from './Hints';
import { LaneChip } from './LaneChip';
import { useLiveLayout } from './layout';
import { BigClock } from './PhaseClock';
import { useLaneClock } from './useLane';
import { setMovingBack, useMovingBack } from './useMovingBack';
import { useAllows, usePeople, useShown } from './useShown';

const ABOVE_CHIPS = 176;
const CONTROLS = 84;
const UNDO_NAME_LETTERS = 8;

function ClassClock() {
  const isPaused = useShown(({ progress }) => progress.pause !== undefined);
  return <BigClock text={useLaneClock()} isPaused={isPaused} isCompact testID="live-total-time" />;
}

function Standing() {
  const { t } = useWords();
  const isPaused = useShown(({ progress }) => progress.pause !== undefined);
  const count = usePeople().length;
  const done = useShown(({ progress }) => progress.lanes.filter(lane => !lane.open).length);
  const isMovingBack = useMovingBack();
  return (
    <Text
      variant="overline"
      tone={isMovingBack ? 'ink' : 'chalk-soft'}
      testID="live-status"
      className={`overflow-hidden rounded-tile text-center ${isMovingBack ? 'bg-chalk' : ''}`}
      aria-live="polite"
    >
      {isMovingBack
        ? t('people.whoGoesBack')
        : dotted(isPaused && t('live.paused'), t('people.finishedOf', { done, count }))}
    </Text>
  );
}

/** Live for people who each go at their own pace: their chips take the place of Next. */
export function ClassBoard() {
  const participants = usePeople();
  const { height, isOnSide } = useLiveLayout();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      <View>
        <Standing />
        <ClassClock />
      </View>
      <RecoveryOffer />
      <ChipGrid
        participants={participants}
        mostColumns={isOnSide ? 4 : 3}
        height={height - top - bottom - (isOnSide ? ABOVE_CHIPS : ABOVE_CHIPS + CONTROLS)}
        Chip={LaneChip}
      />
    </>
  );
}

function UndoControl() {
  const { t, person } = useWords();
  const participants = usePeople();
  const tapper = useShown(({ session, progress }) => lastTapperOf(session, progress));
  const names = shortNames(participants.map(person), UNDO_NAME_LETTERS);
  const name = tapper && names[participants.indexOf(tapper)];
  return (
    <View className="flex-2 flex-row items-center gap-1">
      <Redo size="icon" />
      <Control
        type="undo"
        icon="undo"
        label={tapper ? t('people.undo', { name }) : t('common.undo')}
        testID="live-undo"
      />
    </View>
  );
}

function WrongTap() {
  const { t } = useWords();
  const isOn = useMovingBack();
  const isAllowed = useAllows('unmark');
  useEffect(() => () => setMovingBack(false), []);
  return (
    <Button
      size="stacked"
      look={isOn ? 'light' : 'onDark'}
      className="flex-1"
      icon={isOn ? 'close' : 'left'}
      label={t('people.wrongTap')}
      role="switch"
      aria-checked={isOn}
      disabled={!isOn && !isAllowed}
      allowsSliding
      testID="live-wrong-tap"
      onPress={() => setMovingBack(!isOn)}
    />
  );
}

export function ClassControls() {
  return (
    <View className="flex-row gap-1 px-4 pb-3 pt-2 web:touch-none web:contain-content">
      <UndoControl />
      <WrongTap />
      <PauseOrResume />
    </View>
  );
}
