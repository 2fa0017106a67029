import type { Workout } from '@tracker/core/formats/schemas';
import { exercisesOf } from '@tracker/core/plan/routine';
import { Toggle } from '@tracker/ui';
import { useWords } from '@/i18n/words';
import { FigureRow } from './ResultFields';
import { usePreview, type ResultForm } from './resultForm';

const exerciseOf = ({ routine }: Workout) => exercisesOf(routine)[0];

/** Of a simple workout that was timed elsewhere. */
export function DistanceFields({ store, testID }: { store: ResultForm; testID: string }) {
  const { t, number, target } = useWords();
  const hasDistance = usePreview(store, workout => exerciseOf(workout)?.target !== undefined);
  const isRun = usePreview(store, workout => exerciseOf(workout)?.kind === 'run');

  function textOf(workout: Workout): string {
    const distance = exerciseOf(workout)?.target;
    if (!distance) return '';
    return distance.unit === 'km' ? number(distance.value) : target(distance);
  }

  return (
    <>
      <FigureRow
        kind="number"
        store={store}
        field="distance"
        textOf={textOf}
        title={t('entry.distance')}
        detail={t('entry.distanceHint')}
        testID={`${testID}-distance`}
      />
      {hasDistance && (
        <Toggle
          label={t('entry.isRun')}
          caption={t('entry.isRunHint')}
          isOn={isRun}
          onChange={isOn => store.type('sport', isOn ? 'run' : 'other')}
          testID={`${testID}-run`}
        />
      )}
    </>
  );
}
