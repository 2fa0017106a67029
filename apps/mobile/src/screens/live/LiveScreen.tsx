import { bestFor, isExercise, referenceOf, rulesOf } from '@tracker/core';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withdrawQuestion } from '@/stores/question';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { UnsavedNotice } from '@/components/layout/UnsavedNotice';
import type { ScreenProps } from '@/navigation/routes';
import { openWorkout, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { Chips } from './Chips';
import { Controls } from './Controls';
import { GoalTime } from './GoalTime';
import { LockHint, RecoveryOffer, SoundHint } from './Hints';
import { useLiveLayout } from './layout';
import { MuteButton } from './MuteButton';
import { PhaseClock } from './PhaseClock';
import { PhaseHeading, UpNext } from './PhaseHeading';
import { RoundsSoFar } from './RoundsSoFar';
import { RunningTotals } from './RunningTotals';
import { ValueSheet } from './sheet/ValueSheet';
import { SplitsSoFar } from './SplitsSoFar';
import { Ticks } from './Ticks';
import { TopBar } from './TopBar';
import { TouchLock } from './TouchLock';
import { useShown } from './useShown';

const ROOMY_HEIGHT = 720;
const SCROLL_PROPS = { tabIndex: 0, contentContainerClassName: 'gap-2 px-4 pb-3' } as const;

/** Work, rest and pause can be told apart from across a gym. */
function Backdrop() {
  const colour = useShown(({ open, progress }) =>
    progress.pause ? 'bg-waiting' : isExercise(open) ? 'bg-charcoal' : 'bg-resting',
  );
  return <View testID="live-backdrop" className={`absolute inset-0 ${colour}`} />;
}

function LiveWorkout() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isOnSide, sideWidth, height } = useLiveLayout();
  const [isLocked, setIsLocked] = useState(false);
  const [isChangingValues, setIsChangingValues] = useState(false);
  const routine = useShown(({ session }) => session.routine);
  const participants = useShown(({ session }) => session.participants);
  const best = openWorkout(
    useHistory(({ digests }) => bestFor({ routine, participants }, digests)),
  );
  const reference = referenceOf(
    useShown(({ session }) => session.splitPlan),
    best,
  );
  const { isCountdown, hasSheets } = rulesOf(routine);
  const isGroup = participants.length > 1;
  // A group's chips get the room that large type would take.
  const isRoomy = height >= ROOMY_HEIGHT && !isGroup;
  const outlook = (
    <>
      <RunningTotals routine={routine} reference={reference} isCompact={!isRoomy} />
      <View className="flex-row items-center gap-2">
        <UpNext />
        <MuteButton />
      </View>
    </>
  );
  return (
    <View className="flex-1">
      <Backdrop />
      <StatusBar style="light" />
      <View
        className={`flex-1 ${isOnSide ? '' : PAGE_CLASS}`}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <TopBar onLock={() => setIsLocked(true)} />
        <View className={`flex-1 ${isOnSide ? 'flex-row' : ''}`}>
          <View className="flex-1">
            <ScrollView {...SCROLL_PROPS}>
              <Ticks routine={routine} />
              <UnsavedNotice />
              <PhaseHeading isRoomy={isRoomy} />
              <PhaseClock />
              <RecoveryOffer />
              {reference?.kind === 'goal' && <GoalTime reference={reference} />}
              {isGroup && <Chips participants={participants} />}
              {!isOnSide && outlook}
              {isCountdown && <SoundHint />}
              <LockHint />
              {hasSheets && !isChangingValues && (
                <RoundsSoFar onChangeValues={() => setIsChangingValues(true)} />
              )}
              <SplitsSoFar routine={routine} reference={reference} />
            </ScrollView>
          </View>
          <View style={{ width: sideWidth }}>
            {isOnSide && <ScrollView {...SCROLL_PROPS}>{outlook}</ScrollView>}
            <Controls routine={routine} isLocked={isLocked} />
          </View>
        </View>
      </View>
      {hasSheets && !isLocked && (
        <ValueSheet isChanging={isChangingValues} onChanged={() => setIsChangingValues(false)} />
      )}
      {isLocked && <TouchLock onUnlock={() => setIsLocked(false)} />}
    </View>
  );
}

export function LiveScreen({ navigation }: ScreenProps<'Live'>) {
  const isOver = useLive(state => state.live === undefined);
  const workoutId = useLive(state => state.completion?.workoutId);
  useLayoutEffect(() => {
    if (!isOver) return;
    // An interval can end under an open question about it.
    withdrawQuestion();
    if (workoutId) navigation.replace('Summary', { workoutId, isFresh: true });
    else navigation.goBack();
  }, [isOver, workoutId, navigation]);
  return !isOver && <LiveWorkout />;
}
