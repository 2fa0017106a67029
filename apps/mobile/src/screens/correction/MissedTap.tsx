import { FIELDS, shownSeconds, stepAfter, withMissedTap, type Place } from '@tracker/core';
import { Chip, Note } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { usePreview } from '@/components/form/resultForm';
import { useWords } from '@/i18n/words';
import type { CorrectionStore } from './correctionStore';

type MissedTapProps = { store: CorrectionStore; place: Place; name: string };

/** While it is on, this time and the next phase's keep their sum. */
export function MissedTap({ store, place, name }: MissedTapProps) {
  const { t, stepLabel } = useWords();
  const { routine } = store.workout;
  const field = FIELDS.time(place);
  const isOn = useStore(
    store,
    ({ draft: { missedTap } }) => missedTap !== undefined && FIELDS.time(missedTap) === field,
  );
  const next = stepAfter(routine, place.step);
  const isTimed = usePreview(store, workout => shownSeconds(workout, place) !== undefined);
  if (!next || store.workout.isEntered || !(isTimed || isOn)) return null;
  // The field right below, so that the explanation stays in view.
  const nextField = FIELDS.time({ step: next, of: 'phase' });

  function toggle() {
    store.edit(draft => withMissedTap(draft, isOn ? undefined : place));
    if (!isOn) store.inputs.focus(nextField);
  }

  return (
    <View className={`gap-2 ${place.of === 'phase' ? 'items-center' : 'items-start'}`}>
      <Chip
        label={t(place.of === 'phase' ? 'correction.missedTap' : 'correction.missedNext')}
        isOn={isOn}
        isOnGround={place.of === 'phase'}
        onPress={toggle}
        testID={place.of === 'phase' ? 'edit-missed-tap' : 'edit-missed-next'}
      />
      {isOn && (
        <Note icon="interval" look="accent" className="w-full">
          {t('correction.missedTapHint', { first: name, second: stepLabel(next, routine) })}
        </Note>
      )}
    </View>
  );
}
