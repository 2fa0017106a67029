import { bestFor, rulesOf } from '@tracker/core';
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
import { LockHint, RecoveryOffer, SoundHint } from './Hints';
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

function LiveWorkout() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isLocked, setIsLocked] = useState(false);
  const [isChangingValues, setIsChangingValues] = useState(false);
  const routine = useShown(({ session }) => session.routine);
  const participants = useShown(({ session }) => session.participants);
  const best = openWorkout(
    useHistory(({ digests }) => bestFor({ routine, participants }, digests)),
  );
  const { isCountdown, hasSheets } = rulesOf(routine);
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
          {isCountdown && <SoundHint />}
          <LockHint />
          {hasSheets && !isChangingValues && (
            <RoundsSoFar onChangeValues={() => setIsChangingValues(true)} />
          )}
          <SplitsSoFar routine={routine} best={best} />
        </ScrollView>
        <Controls routine={routine} />
      </View>
      {hasSheets && (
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
