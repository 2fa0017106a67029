import { readRoundValue, withValue, type ValueCell } from '@tracker/core/live/roundValues';
import { correctWorkout, logOf } from '@tracker/core/record/revision';
import { resultOf, type Result } from '@tracker/core/results/result';
import { reportedIn } from '@tracker/core/results/score';
import { Button, Card } from '@tracker/ui';
import { useState } from 'react';
import { AmountFields } from '@/components/workout/AmountFields';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import { saveWorkout } from '@/stores/history';

/** What a score is made of. Each amount is saved as it is typed. */
export function Amounts({ result: { workout, people } }: { result: Result }) {
  const { t, number } = useWords();
  const { routine } = workout;
  const entries = people.flatMap(person =>
    reportedIn(workout, resultOf(workout, person.id).splits, person.id).map(report => ({
      person,
      report,
    })),
  );
  const [isOpen, setIsOpen] = useState(entries.some(({ report }) => report.value === undefined));
  const [editId] = useState(newId);

  function textOf({ round, column, participantId }: ValueCell): string {
    const value = entries.find(
      ({ person, report }) =>
        person.id === participantId && report.round === round && report.column === column,
    )?.report.value;
    return value === undefined ? '' : number(value);
  }

  function save(cell: ValueCell, text: string) {
    const log = logOf(workout);
    const values = withValue(
      log.values,
      routine,
      cell,
      readRoundValue(text, routine, cell.column).value,
    );
    saveWorkout(correctWorkout(workout, { correction: { ...log, values } }, editId));
  }

  if (entries.length === 0) return null;
  if (!isOpen)
    return (
      <Button
        size="small"
        look="light"
        icon="edit"
        label={t('workout.amounts')}
        testID="summary-amounts"
        onPress={() => setIsOpen(true)}
      />
    );
  return (
    <Card title={t('workout.amounts')} caption={t('summary.missing')}>
      <AmountFields routine={routine} entries={entries} textOf={textOf} onType={save} />
      <Button
        size="small"
        look="dark"
        label={t('common.done')}
        testID="sheet-done"
        onPress={() => setIsOpen(false)}
      />
    </Card>
  );
}
