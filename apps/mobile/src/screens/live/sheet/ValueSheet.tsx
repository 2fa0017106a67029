import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { showsSheet } from '@tracker/core/live/session';
import { upcomingStep } from '@tracker/core/live/spans';
import { palette } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/i18n/words';
import { send } from '@/services/liveRunner';
import { useShown } from '../useShown';
import { SheetContent, type SheetContentProps } from './SheetContent';

// At 100% the library takes position 0 for none, and the sheet stays off screen.
const FULL_HEIGHT = ['99%'];
const BACKGROUND = { backgroundColor: palette.card, borderRadius: 28 };
/** Leaves the top bar, with Finish and Abort, in reach. */
const TOP_BAR_HEIGHT = 56;

/** The library's own announces itself as a slider. */
const Backdrop = ({ style }: BottomSheetBackgroundProps) => <View style={style} />;

/** Only its buttons close it, so no swipe can skip a round's values. */
export function Sheet({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <BottomSheet
      snapPoints={FULL_HEIGHT}
      topInset={top + TOP_BAR_HEIGHT}
      animateOnMount={false}
      // It would still spring into place for over a second once it is measured.
      overrideReduceMotion={ReduceMotion.Always}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundStyle={BACKGROUND}
      backgroundComponent={Backdrop}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      {children}
    </BottomSheet>
  );
}

const RoundSheet = (props: SheetContentProps) => (
  <Sheet>
    <SheetContent {...props} />
  </Sheet>
);

type ValueSheetProps = {
  /** Opens it during a round, to change earlier values while the clock runs. */
  isChanging: boolean;
  onChanged: () => void;
};

export function ValueSheet({ isChanging, onChanged }: ValueSheetProps) {
  const { t, stepName } = useWords();
  const step = useShown(({ open, progress }) => (showsSheet(progress) ? open.step : undefined));
  const goesOn = useShown(({ session, open }) => upcomingStep(session.routine, open) !== undefined);
  const isPaused = useShown(({ progress }) => progress.pause !== undefined);
  const entered = useShown(({ open }) => open.step.round - 1);
  if (!step)
    return (
      isChanging && (
        <RoundSheet lastRound={entered} done={{ label: t('common.done'), onPress: onChanged }} />
      )
    );
  return (
    <RoundSheet
      key={step.round}
      lastRound={step.round}
      done={{
        label: t(goesOn ? 'live.nextRound' : 'live.complete'),
        onPress: () => send({ type: goesOn ? 'next' : 'finish' }),
      }}
      back={{
        label: isPaused
          ? t('common.backToWorkout')
          : t('live.backToExercise', { name: stepName(step) }),
        onPress: () => send({ type: 'undo' }),
      }}
    />
  );
}
