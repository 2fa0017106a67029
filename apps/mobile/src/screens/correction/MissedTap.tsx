import type { Step } from '@tracker/core/plan/steps';
import { withMissedTap } from '@tracker/core/record/correction';
import { FIELDS, partAt, placeOfMissedTap } from '@tracker/core/record/correctionDraft';
import { Chip, Note } from '@tracker/ui';
import { useStore } from 'zustand';
import { usePreview } from '@/components/form/resultForm';
import { useWords } from '@/i18n/words';
import type { CorrectionStore } from './correctionStore';

type MissedTapProps = { store: CorrectionStore; step: Step; next: Step };

/** While it is on, the next phase and the time before it keep their sum. */
export function MissedTap({ store, step, next }: MissedTapProps) {
  const { t, stepLabel } = useWords();
  const place = placeOfMissedTap(store.timesIn(store.workout), step);
  const isOn = useStore(store, ({ draft }) => draft.missedTap?.step === step);
  const isTimed = usePreview(store, workout => partAt(store.timesIn(workout), place) !== undefined);
  if (store.workout.isEntered || step.block.clocks || !(isTimed || isOn)) return null;

  function toggle() {
    store.edit(draft => withMissedTap(draft, isOn ? undefined : place));
    // The field right below, so that the explanation stays in view.
    if (!isOn) store.inputs.focus(FIELDS.time({ step: next, of: 'phase' }));
  }

  return (
    <>
      <Chip
        isOnGround
        className="self-center px-3.5"
        label={t('correction.missedTap')}
        isOn={isOn}
        onPress={toggle}
        testID="edit-missed-tap"
      />
      {isOn && (
        <Note icon="interval" look="accent">
          {t('correction.missedTapHint', {
            first:
              place.of === 'phase'
                ? stepLabel(step)
                : t(`workout.${step.followUp ?? 'transition'}`),
            second: stepLabel(next),
          })}
        </Note>
      )}
    </>
  );
}
