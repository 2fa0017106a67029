import type { Division, Routine } from '@tracker/core/formats/schemas';
import { withDivision } from '@tracker/core/plan/race';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { logOf } from '@tracker/core/record/revision';
import { formatSeconds } from '@tracker/core/seconds';
import { DivisionChoice } from '@/components/workout/DivisionChoice';
import { useWords } from '@/i18n/words';
import { FigureRow } from './ResultFields';
import { usePreview, type ResultForm } from './resultForm';

type Props = { store: ResultForm; testID: string };

/** Of an entered result. It has the division's loads, and none once the choice is tapped again. */
export function OfficialDivision({
  store,
  testID,
  onChange,
}: Props & { onChange: (change: (race: Routine) => Routine) => void }) {
  const division = usePreview(store, ({ routine }) => routine.division);
  const choose = (chosen: Division) =>
    onChange(race => withDivision(race, chosen === division ? undefined : chosen));
  return <DivisionChoice value={division} onChange={choose} testID={testID} />;
}

const timeOrBlank = (seconds: number | undefined) => (seconds ? formatSeconds(seconds) : '');

export function OfficialTimes({ store, testID }: Props) {
  const { t } = useWords();
  return (
    <>
      <FigureRow
        store={store}
        field="transitions"
        textOf={workout => timeOrBlank(breakdownOf(workout).seconds.transition)}
        title={t('workout.transitions')}
        detail={t('entry.together')}
        enterKeyHint="next"
        onSubmitEditing={() => store.inputs.focus('finish')}
        testID={`${testID}-transitions`}
      />
      <FigureRow
        store={store}
        field="finish"
        textOf={workout => timeOrBlank(logOf(workout).officialSeconds)}
        title={t('entry.finish')}
        detail={t('entry.official')}
        enterKeyHint="done"
        testID={`${testID}-finish`}
      />
    </>
  );
}
