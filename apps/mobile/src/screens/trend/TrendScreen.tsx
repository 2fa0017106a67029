import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { hasRounds } from '@tracker/core/plan/routine';
import { stepWithId, type Step } from '@tracker/core/plan/steps';
import { resultOf, type Result } from '@tracker/core/results/result';
import { exerciseTrend, type Effort } from '@tracker/core/results/trend';
import { formatMs } from '@tracker/core/seconds';
import { Card, EmptyBox, Text, ValueRow } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { TimeTrend } from '@/components/charts/TimeTrend';
import { ListBody } from '@/components/layout/ListBody';
import { PushedScreen } from '@/components/layout/Screen';
import { PersonChoice } from '@/components/people/PersonChoice';
import { BestMark } from '@/components/workout/WorkoutLine';
import { useDigests } from '@/hooks/useDigests';
import { dotted } from '@/i18n/planWords';
import { useWords, type Words } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openWorkout, useResult } from '@/stores/history';

type EffortRowProps = { effort: Effort; isBest: boolean; isOrigin: boolean };

const figureOf = ({ target }: Words, { step, value }: Effort) =>
  step.item.maxUnit ? target({ value, unit: step.item.maxUnit }) : formatMs(value);

function EffortRow({ effort, isBest, isOrigin }: EffortRowProps) {
  const { digest, step, isDoubtful } = effort;
  const words = useWords();
  const { t, day, stepLabel } = words;
  const isOneOfMany = hasRounds(step.block) || step.repeat !== undefined;
  return (
    <View
      testID="trend-row"
      className={`flex-row items-center gap-3 rounded-input border-2 bg-card px-3 py-2 ${isOrigin ? 'border-flame' : 'border-card'}`}
    >
      <View className="flex-1">
        <Text>{day(digest)}</Text>
        <Text variant="caption" tone="ink-faint" numberOfLines={2}>
          {dotted(isDoubtful && t('workout.doubtful'), isOneOfMany && stepLabel(step), digest.name)}
        </Text>
      </View>
      {isBest && <BestMark />}
      <Text variant="dialog" tabular testID="trend-time">
        {figureOf(words, effort)}
      </Text>
    </View>
  );
}

function Trend({ result, step }: { result: Result; step: Step }) {
  const words = useWords();
  const { t, day, people: namesOf, scaling, stepName, stepDemand } = words;
  const { workout } = result;
  const { routine } = workout;
  const history = useDigests();
  const [personId, setPersonId] = useState(result.people[0]?.id);
  const { people } = resultOf(workout, personId);
  const { efforts, best } = exerciseTrend({ routine, step, people }, history, openWorkout);
  const charted = efforts.filter(({ isDoubtful }) => !isDoubtful).reverse();
  const [first, last] = [charted[0], charted.at(-1)];
  const header = (
    <Card
      className="mb-1.5"
      title={stepDemand(step) || stepName(step)}
      caption={dotted(
        t('trend.count', { count: efforts.length }),
        !isOwnerAlone(result.people) && namesOf(people),
        isRace(routine) && scaling(routine),
      )}
    >
      {result.kind === 'class' && (
        <PersonChoice people={result.people} value={personId} onChange={setPersonId} />
      )}
      {first && last && first !== last && !step.item.maxUnit && (
        <TimeTrend
          points={charted.map(effort => ({
            seconds: effort.value / 1000,
            isBest: effort === best,
          }))}
          from={day(first.digest)}
          to={day(last.digest)}
        />
      )}
      {best && first !== last && (
        <ValueRow
          label={dotted(t('workout.best'), day(best.digest))}
          value={figureOf(words, best)}
          testID="trend-best"
        />
      )}
    </Card>
  );
  return (
    <PushedScreen title={stepName(step)}>
      <ListBody
        tabIndex={0}
        data={efforts}
        keyExtractor={effort => `${effort.digest.id} ${effort.step.id}`}
        renderItem={({ item }) => (
          <EffortRow
            effort={item}
            isBest={item === best && charted.length > 1}
            isOrigin={item.digest.id === workout.id && item.step.index === step.index}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyBox icon="analysis" title={t('trend.none')} hint={t('trend.noneHint')} />
        }
      />
    </PushedScreen>
  );
}

export function TrendScreen({ route }: ScreenProps<'Trend'>) {
  const result = useResult(route.params);
  const step = result && stepWithId(result.workout.routine, route.params.stepId);
  return result && step ? <Trend result={result} step={step} /> : null;
}
