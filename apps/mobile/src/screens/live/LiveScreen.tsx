import { allows, comparableTo, fastest, type Routine } from '@tracker/core';
import { StatusBar } from 'expo-status-bar';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withdrawQuestion } from '@/components/confirm';
import { onDemand } from '@/components/onDemand';
import { PAGE_CLASS } from '@/components/Screen';
import { UnsavedNotice } from '@/components/UnsavedNotice';
import type { ScreenProps } from '@/navigation/routes';
import { readWorkout, useHistory } from '@/stores/history';
import { useLive, type Live } from '@/stores/live';
import { Chips } from './Chips';
import { Controls } from './Controls';
import { Hints, RecoveryOffer } from './Hints';
import { PhaseDisplay } from './PhaseDisplay';
import { RoundsSoFar } from './RoundsSoFar';
import { SplitsSoFar } from './SplitsSoFar';
import { Ticks } from './Ticks';
import { TopBar } from './TopBar';
import { TouchLock } from './TouchLock';

const ValueSheet = onDemand(async () => (await import('./ValueSheet')).ValueSheet);

function useBestWorkout(routine: Routine) {
  const { digests } = useHistory();
  return useMemo(() => {
    const best = fastest(comparableTo(routine, digests));
    return best && readWorkout(best.id);
  }, [routine, digests]);
}

function LiveWorkout({ live }: { live: Live }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [isLocked, setIsLocked] = useState(false);
  const lock = useCallback(() => setIsLocked(true), []);
  const { session, progress } = live;
  const { routine } = session;
  const { open } = progress;
  // A tap's first frame is for the phase and the clocks; the lists follow.
  const settled = useDeferredValue(live);
  const best = useBestWorkout(routine);
  const isCircuit = routine.mode === 'circuit';
  useEffect(() => {
    if (isCircuit) ValueSheet.preload();
  }, [isCircuit]);
  if (!open) return null;

  const showsSheet = open.kind === 'sheet' && !progress.pause;
  return (
    <View className="flex-1 bg-charcoal">
      <StatusBar style="light" />
      <View
        className={`${PAGE_CLASS} flex-1`}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <TopBar canFinish={allows(session, progress, 'finish')} onLock={lock} />
        <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-3 px-4 pb-3">
          <Ticks routine={routine} open={settled.progress.open ?? open} />
          <UnsavedNotice />
          {progress.pause?.recovered && <RecoveryOffer pausedAt={progress.pause.at} />}
          <PhaseDisplay
            routine={routine}
            progress={progress}
            open={open}
            best={best}
            chips={session.participants.length > 1 && <Chips live={live} open={open} />}
          />

          <Hints session={session} isFirstPhase={progress.closed.length === 0} />
          {isCircuit && <RoundsSoFar live={settled} />}
          <SplitsSoFar routine={routine} closed={settled.progress.closed} best={best} />
        </ScrollView>
        <Controls live={live} open={open} />
      </View>
      {showsSheet && <ValueSheet key={open.step.round} round={open.step.round} />}
      {isLocked && <TouchLock onUnlock={() => setIsLocked(false)} />}
    </View>
  );
}

export function LiveScreen({ navigation }: ScreenProps<'Live'>) {
  const { live, completion } = useLive();
  const isOver = live === undefined;
  useLayoutEffect(() => {
    if (!isOver) return;
    // An interval can end under an open question about it.
    withdrawQuestion();
    if (completion)
      navigation.replace('Summary', { workoutId: completion.workout.id, isFresh: true });
    else navigation.goBack();
  }, [isOver, completion, navigation]);
  return live ? <LiveWorkout live={live} /> : null;
}
