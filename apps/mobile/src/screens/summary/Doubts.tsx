import { confirmWorkout } from '@tracker/core/record/revision';
import { doubtsIn } from '@tracker/core/results/bests';
import { addressOf } from '@tracker/core/results/digest';
import type { Result } from '@tracker/core/results/result';
import { formatMs, formatSeconds } from '@tracker/core/seconds';
import { Button, Card, Note } from '@tracker/ui';
import { View } from 'react-native';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { saveWorkout } from '@/stores/history';

const MOST_NAMED = 3;

const ACTION = { size: 'small', look: 'soft', className: 'max-w-full grow' } as const;

type Found = ReturnType<typeof doubtsIn>;

const confirm = ({ workout }: Result, doubts: Found) =>
  saveWorkout(
    confirmWorkout(
      workout,
      doubts.flatMap(({ whose }) => whose.lane ?? []),
    ),
  );

function DoubtNote({ result, doubts }: { result: Result; doubts: Found }) {
  const { t, stepLabel, people } = useWords();
  const lines = doubts.slice(0, MOST_NAMED).map(({ whose, split, bestMs, isTransition }) =>
    t(bestMs === undefined ? 'summary.doubt' : 'summary.doubtAgainstBest', {
      name: dotted(
        whose !== result && people(whose.people),
        split.step.covers ? result.name : stepLabel(split.step),
        isTransition && t('workout.transition'),
      ),
      time: formatSeconds((isTransition && split.transition?.seconds) || split.seconds),
      best: formatMs(bestMs ?? 0),
    }),
  );
  if (doubts.length > MOST_NAMED)
    lines.push(t('summary.moreDoubts', { count: doubts.length - MOST_NAMED }));
  return (
    <Note icon="alert" look="accent" testID="summary-doubt">
      {lines.join('\n')}
    </Note>
  );
}

/** Whatever looks wrong in a result, and the ways to put it right. */
export function Doubts({ result }: { result: Result }) {
  const { t, day } = useWords();
  const navigation = useAppNavigation();
  const doubts = doubtsIn(result, useDigests());
  const best = doubts.find(({ bestMs }) => bestMs)?.best;
  const [first] = doubts;
  if (!first) return null;
  return (
    <Card title={t('summary.doubtTitle')} caption={t('summary.doubtBody')}>
      <DoubtNote result={result} doubts={doubts} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...ACTION}
          look="dark"
          icon="edit"
          label={t('correction.open')}
          testID="summary-edit"
          onPress={() =>
            navigation.navigate('Correction', {
              workoutId: result.workoutId,
              personId: first.whose.personId,
              stepId: first.split.step.id,
            })
          }
        />
        <Button
          {...ACTION}
          icon="check"
          label={t('summary.itsRight')}
          testID="summary-confirm"
          onPress={() => confirm(result, doubts)}
        />
        {/* The slip may be in the best. */}
        {best && (
          <Button
            {...ACTION}
            icon="best"
            label={t('summary.openBest', { day: day(best) })}
            testID="summary-open-best"
            onPress={() => navigation.push('Summary', addressOf(best))}
          />
        )}
      </View>
    </Card>
  );
}
