import { isExercise } from '@tracker/core/live/spans';
import { asksForValues, hasFixedLength, hasScore } from '@tracker/core/plan/routine';
import { bestFor } from '@tracker/core/results/bests';
import { referenceOf } from '@tracker/core/results/reference';
import { TouchSurface } from '@tracker/ui';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { UnsavedNotice } from '@/components/layout/UnsavedNotice';
import type { ScreenProps } from '@/navigation/routes';
import { openResult, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { withdrawQuestion } from '@/stores/question';
import { ChipGrid } from './ChipGrid';
import { ClassBoard, ClassControls } from './ClassBoard';
import { Controls } from './Controls';
import { GoalTime } from './GoalTime';
import { LockHint, SoundHint, WorkoutNote } from './Hints';
import { useLiveLayout } from './layout';
import { MarkChip } from './MarkChip';
import { MuteButton } from './MuteButton';
import { PhaseClock } from './PhaseClock';
import { PhaseHeading, UpNext, type Room } from './PhaseHeading';
import { RoundsSoFar } from './RoundsSoFar';
import { RunningTotals } from './RunningTotals';
import { AmountButton, AmountSheet } from './sheet/AmountSheet';
import { ValueSheet } from './sheet/ValueSheet';
import { SplitsSoFar } from './SplitsSoFar';
import { Ticks } from './Ticks';
import { TopBar } from './TopBar';
import { TouchLock } from './TouchLock';
import { usePeople, useShown } from './useShown';

const ROOMY_HEIGHT = 720;
const SHORT_HEIGHT = 620;
const MOST_UNCROWDED = 4;

/** Work, rest and pause can be told apart from across a gym. */
function Backdrop() {
  const colour = useShown(({ open, progress }) =>
    progress.pause ? 'bg-waiting' : isExercise(open) ? 'bg-charcoal' : 'bg-resting',
  );
  return <View testID="live-backdrop" className={`absolute inset-0 ${colour}`} />;
}

type FrameProps = {
  onLock?: () => void;
  controls: ReactNode;
  /** Above the controls when the screen is on its side. */
  aside?: ReactNode;
  /** Over everything else. */
  overlay?: ReactNode;
  children: ReactNode;
};

function Frame({ onLock, controls, aside, overlay, children }: FrameProps) {
  const isScored = useShown(({ session }) => hasScore(session.routine));
  const [isReporting, setIsReporting] = useState(false);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isOnSide, sideWidth, height } = useLiveLayout();
  const scrollProps = {
    tabIndex: 0,
    // iOS would take a thumb that slides on a chip for a scroll, also where everything fits.
    alwaysBounceVertical: false,
    contentContainerClassName: `px-4 pb-3 ${height < SHORT_HEIGHT ? 'gap-0.5' : 'gap-2'}`,
  } as const;
  return (
    <TouchSurface testID="live-surface">
      <Backdrop />
      <View
        className={`flex-1 ${isOnSide ? '' : PAGE_CLASS}`}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <TopBar onLock={onLock} />
        <View className={`flex-1 ${isOnSide ? 'flex-row' : ''}`}>
          <View className="flex-1">
            <ScrollView {...scrollProps}>{children}</ScrollView>
          </View>
          <View style={{ width: sideWidth }}>
            {isOnSide && <ScrollView {...scrollProps}>{aside}</ScrollView>}
            {isScored && (
              <View className="px-4">
                <AmountButton onPress={() => setIsReporting(true)} />
              </View>
            )}
            {controls}
          </View>
        </View>
      </View>
      {overlay || (isReporting && <AmountSheet onClose={() => setIsReporting(false)} />)}
    </TouchSurface>
  );
}

/** A group's chips get the room that large type would take. */
function roomFor(people: number, height: number, isOnSide: boolean): Room {
  if (height >= ROOMY_HEIGHT) return people > 1 ? 'tight' : 'roomy';
  if (people > MOST_UNCROWDED) return 'crowded';
  return height < SHORT_HEIGHT && !isOnSide ? 'short' : 'tight';
}

function OneLane() {
  const { isOnSide, height } = useLiveLayout();
  const [isLocked, setIsLocked] = useState(false);
  const [isChangingValues, setIsChangingValues] = useState(false);
  const routine = useShown(({ session }) => session.routine);
  const participants = usePeople();
  const splitPlan = useShown(({ session }) => session.splitPlan);
  const best = openResult(useHistory(({ digests }) => bestFor(routine, participants, digests)));
  const reference = referenceOf(splitPlan, best);
  const hasSheets = asksForValues(routine);
  const room = roomFor(participants.length, height, isOnSide);
  const isCrowded = room === 'crowded';
  const outlook = (
    <>
      <RunningTotals routine={routine} reference={reference} room={room} />
      <View className="flex-row items-center gap-2">
        <UpNext room={room} />
        <MuteButton />
      </View>
    </>
  );
  const overlay = isLocked ? (
    <TouchLock onUnlock={() => setIsLocked(false)} />
  ) : (
    hasSheets && (
      <ValueSheet isChanging={isChangingValues} onChanged={() => setIsChangingValues(false)} />
    )
  );
  return (
    <Frame
      onLock={() => setIsLocked(true)}
      controls={<Controls routine={routine} isLocked={isLocked} />}
      aside={outlook}
      overlay={overlay}
    >
      <Ticks routine={routine} />
      <UnsavedNotice />

      <PhaseHeading room={room} />
      <PhaseClock isCompact={participants.length > MOST_UNCROWDED || room === 'short'} />
      {participants.length > 1 && (
        <ChipGrid
          participants={participants}
          mostColumns={isCrowded && participants.length > 6 ? 4 : 3}
          Chip={MarkChip}
        />
      )}
      {reference?.kind === 'goal' && <GoalTime reference={reference} />}
      {!isOnSide && outlook}
      {routine.blocks.some(hasFixedLength) && <SoundHint />}
      <WorkoutNote />
      <LockHint />
      {hasSheets && !isChangingValues && (
        <RoundsSoFar onChangeValues={() => setIsChangingValues(true)} />
      )}
      <SplitsSoFar reference={reference} />
    </Frame>
  );
}

function SeveralLanes() {
  return (
    <Frame controls={<ClassControls />}>
      <UnsavedNotice />
      <ClassBoard />
      <WorkoutNote />
    </Frame>
  );
}

export function LiveScreen({ navigation }: ScreenProps<'Live'>) {
  const isOver = useLive(state => state.live === undefined);
  const laneCount = useLive(state => state.live?.session.lanes.length);
  const workoutId = useLive(state => state.completion?.workoutId);
  useLayoutEffect(() => {
    if (!isOver) return;
    // An interval can end under an open question about it.
    withdrawQuestion();
    if (workoutId) navigation.replace('Summary', { workoutId, isFresh: true });
    else navigation.goBack();
  }, [isOver, workoutId, navigation]);
  return !isOver && (laneCount === 1 ? <OneLane /> : <SeveralLanes />);
}
