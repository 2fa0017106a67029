import { comparableTo, fastest, type Routine } from '@tracker/core';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withdrawQuestion } from '@/stores/question';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { UnsavedNotice } from '@/components/layout/UnsavedNotice';
import type { ScreenProps } from '@/navigation/routes';
import { readWorkout, useHistory } from '@/stores/history';
import { useLive } from '@/stores/live';
import { Chips } from './Chips';
import { Controls } from './Controls';
import { LockHint, RecoveryOffer, SoundHint } from './Hints';
import { PhaseClock } from './PhaseClock';
import { PhaseHeading, UpNext } from './PhaseHeading';
import { RoundsSoFar } from './RoundsSoFar';
import { RunningTotals } from './RunningTotals';
import { SplitsSoFar } from './SplitsSoFar';
import { Ticks } from './Ticks';
import { TopBar } from './TopBar';
import { TouchLock } from './TouchLock';
import { useShown } from './useShown';
import { ValueSheet } from './ValueSheet';

function useBestWorkout(routine: Routine) {
  const { digests } = useHistory();
  return useMemo(() => {
    const best = fastest(comparableTo(routine, digests));
    return best && readWorkout(best.id);
  }, [routine, digests]);
}

function SheetAfterRound() {
  const round = useShown(({ open, progress }) =>
    open.kind === 'sheet' && !progress.pause ? open.step.round : undefined,
  );
  return round !== undefined && <ValueSheet key={round} round={round} />;
}

function LiveWorkout() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isLocked, setIsLocked] = useState(false);
  const routine = useShown(({ session }) => session.routine);
  const participants = useShown(({ session }) => session.participants);
  const best = useBestWorkout(routine);
  const isGroup = participants.length > 1;
  return (
    <View className="flex-1 bg-charcoal">
      <StatusBar style="light" />
      <View
        className={`${PAGE_CLASS} flex-1`}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <TopBar onLock={() => setIsLocked(true)} />
        <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-2 px-4 pb-3">
          <Ticks routine={routine} />
          <UnsavedNotice />
          <RecoveryOffer />
          <PhaseHeading isCompact={isGroup} />
          <PhaseClock />
          {isGroup && <Chips participants={participants} />}
          <RunningTotals best={best} />
          <UpNext />
          {routine.mode === 'interval' && <SoundHint />}
          <LockHint />
          {routine.mode === 'circuit' && <RoundsSoFar />}
          <SplitsSoFar routine={routine} best={best} />
        </ScrollView>
        <Controls routine={routine} />
      </View>
      {routine.mode === 'circuit' && <SheetAfterRound />}
      {isLocked && <TouchLock onUnlock={() => setIsLocked(false)} />}
    </View>
  );
}

export function LiveScreen({ navigation }: ScreenProps<'Live'>) {
  const isOver = useLive(state => state.live === undefined);
  const completion = useLive(state => state.completion);
  useLayoutEffect(() => {
    if (!isOver) return;
    // An interval can end under an open question about it.
    withdrawQuestion();
    if (completion)
      navigation.replace('Summary', { workoutId: completion.workout.id, isFresh: true });
    else navigation.goBack();
  }, [isOver, completion, navigation]);
  return !isOver && <LiveWorkout />;
}
