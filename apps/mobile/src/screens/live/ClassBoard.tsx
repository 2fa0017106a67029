import { lastTapperOf } from '@tracker/core/live/session';
import { shortNames } from '@tracker/core/plan/shortNames';
import { Button, Text, type ButtonProps } from '@tracker/ui';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { ChipGrid } from './ChipGrid';
import { Control, PauseOrResume, Redo, useControlSize } from './Controls';
import { RecoveryOffer } from './Hints';
import { LaneChip } from './LaneChip';
import { useLiveLayout } from './layout';
import { BigClock } from './PhaseClock';
import { armChips, useChipAction, type ChipAction } from './useChipAction';
import { useLaneClock } from './useLane';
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
  const action = useChipAction();
  const isArmed = action !== 'mark';
  return (
    <Text
      variant="overline"
      tone={isArmed ? 'ink' : 'chalk-soft'}
      testID="live-status"
      className={`overflow-hidden rounded-tile text-center ${isArmed ? 'bg-chalk' : ''}`}
      aria-live="polite"
    >
      {isArmed
        ? t(action === 'unmark' ? 'people.whoGoesBack' : 'people.whoSkips')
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

function ArmingControl({
  action,
  icon,
  ...props
}: Pick<ButtonProps, 'icon' | 'label' | 'testID'> & { action: ChipAction }) {
  const isOn = useChipAction() === action;
  const isAllowed = useAllows(action);
  return (
    <Button
      size={useControlSize()}
      look={isOn ? 'light' : 'onDark'}
      className="flex-1"
      icon={isOn ? 'close' : icon}
      role="switch"
      aria-checked={isOn}
      disabled={!isOn && !isAllowed}
      allowsSliding
      onPress={() => armChips(isOn ? 'mark' : action)}
      {...props}
    />
  );
}

export function ClassControls() {
  const { t } = useWords();
  const hasPhases = useShown(({ open }) => open.step.kind !== 'whole');
  useEffect(() => () => armChips('mark'), []);
  return (
    <View className="flex-row gap-0.5 px-2 pb-3 pt-2 web:touch-none web:contain-content">
      <UndoControl />
      <ArmingControl
        action="unmark"
        icon="left"
        label={t('people.wrongTap')}
        testID="live-wrong-tap"
      />
      {hasPhases && (
        <ArmingControl action="skipFor" icon="skip" label={t('live.skip')} testID="live-skip" />
      )}
      <PauseOrResume />
    </View>
  );
}
