import { allows, lastTapperOf, shortNames } from '@tracker/core';
import { Button, Text } from '@tracker/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted, useWords } from '@/i18n/words';
import { ChipGrid } from './ChipGrid';
import { Control, PauseOrResume } from './Controls';
import { LaneChip } from './LaneChip';
import { RecoveryOffer } from './Hints';
import { useLiveLayout } from './layout';
import { BigClock } from './PhaseClock';
import { useLaneClock } from './useLane';
import { useMovingBack } from './useMovingBack';
import { useShown } from './useShown';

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
  const count = useShown(({ session }) => session.participants.length);
  const done = useShown(({ progress }) => progress.lanes?.filter(lane => !lane.open).length);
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
  const participants = useShown(({ session }) => session.participants);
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
  const participants = useShown(({ session }) => session.participants);
  const tapper = useShown(({ session }) => lastTapperOf(session));
  const names = shortNames(participants.map(person), UNDO_NAME_LETTERS);
  const name = tapper && names[participants.indexOf(tapper)];
  return (
    <Control
      type="undo"
      icon="undo"
      className="flex-2"
      label={tapper ? t('people.undo', { name }) : t('common.undo')}
      testID="live-undo"
    />
  );
}

function WrongTap() {
  const { t } = useWords();
  const isOn = useMovingBack();
  const isAllowed = useShown(({ session, progress }) => allows(session, progress, 'unmark'));
  useEffect(() => () => useMovingBack.setState(false), []);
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
      onPress={() => useMovingBack.setState(!isOn)}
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
