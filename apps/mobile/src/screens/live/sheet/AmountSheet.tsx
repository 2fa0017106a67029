import { reportsSoFar, withTyped } from '@tracker/core/live/roundValues';
import { isExercise } from '@tracker/core/live/spans';
import { peopleOf } from '@tracker/core/plan/people';
import { Button, Text } from '@tracker/ui';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { AmountFields } from '@/components/workout/AmountFields';
import { KeyboardScrollView } from '@/device/keyboard';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { typeRoundValues } from '@/services/liveRunner';
import { useLive, type Live } from '@/stores/live';
import { usePhaseText } from '../PhaseClock';
import { useShown } from '../useShown';
import { storedText } from './useValueField';
import { Sheet } from './ValueSheet';

/** Whether there is anything to report by now, and anybody who is resting or whom no tap times. */
function offersAmounts({ session, progress: { lanes } }: Live): boolean {
  return (
    lanes.some(({ open }) => !open || !isExercise(open) || open.step.item.maxUnit) &&
    reportsSoFar(session, lanes).length > 0
  );
}

export function AmountButton({ onPress }: { onPress: () => void }) {
  const { t } = useWords();
  return (
    useShown(offersAmounts) && (
      <Button
        size="small"
        look="light"
        icon="edit"
        label={t('live.enterAmounts')}
        testID="live-amounts"
        onPress={onPress}
      />
    )
  );
}

function ClockLine() {
  const { stepName } = useWords();
  const name = useShown(({ open }) => stepName(open.step));
  return (
    <Text variant="heading" tabular numberOfLines={1} className="flex-1">
      {dotted(usePhaseText(), name)}
    </Text>
  );
}

/** The latest come first. No clock waits for them. */
export function AmountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const [opened] = useState(() => useLive.getState().live);
  if (!opened) return null;
  const { session, progress } = opened;
  const entries = reportsSoFar(session, progress.lanes)
    .reverse()
    .flatMap(report => peopleOf(session.lanes).map(person => ({ report, person })));

  function close() {
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Sheet>
      <View className={`${PAGE_CLASS} flex-row items-center gap-2 px-5 py-3`}>
        <ClockLine />
        <Button label={t('common.done')} className="min-w-24" testID="sheet-done" onPress={close} />
      </View>
      <KeyboardScrollView keyboardShouldPersistTaps="handled">
        <View className={`${PAGE_CLASS} gap-2 px-5`} style={{ paddingBottom: bottom + 24 }}>
          <AmountFields
            routine={session.routine}
            entries={entries}
            textOf={storedText}
            onType={(cell, text) => typeRoundValues(current => withTyped(current, cell, text))}
          />
        </View>
      </KeyboardScrollView>
    </Sheet>
  );
}
