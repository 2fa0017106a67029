import { stepInColumn } from '@tracker/core/plan/demands';
import { isOwnerAlone } from '@tracker/core/plan/people';
import { isRace } from '@tracker/core/plan/race';
import { hasRounds } from '@tracker/core/plan/routine';
import { stepWithId, type Step } from '@tracker/core/plan/steps';
import { resultOf, type Result } from '@tracker/core/results/result';
import { exerciseTrend, type Effort } from '@tracker/core/results/trend';
import { Card, EmptyBox } from '@tracker/ui';
import { useState } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { lineOfTrend } from '@/components/charts/trendLine';
import { ListBody } from '@/components/layout/ListBody';
import { PushedScreen } from '@/components/layout/Screen';
import { PersonChoice } from '@/components/people/PersonChoice';
import { useDigests } from '@/hooks/useDigests';
import { EXERCISE_SYNONYMS } from '@/i18n/exerciseSynonyms';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openWorkout, useResult } from '@/stores/history';
import { Headlines } from './Headlines';
import { TrendRow } from './TrendRow';

type EffortRowProps = { effort: Effort; figure: string; isBest: boolean; isOrigin: boolean };

function EffortRow({ effort: { digest, column, isDoubtful }, ...props }: EffortRowProps) {
  const { t, stepLabel } = useWords();
  const routine = openWorkout(digest)?.routine;
  const step = routine && stepInColumn(routine, column);
  const isOneOfMany = step && (hasRounds(step.block) || step.repeat !== undefined);
  return (
    <TrendRow
      digest={digest}
      isRace={isRace(digest)}
      detail={dotted(
        isOneOfMany && stepLabel(step),
        isRace(digest) && t('workout.shortScaling', digest),
        digest.name,
      )}
      caveat={isDoubtful ? t('workout.doubtful') : ''}
      {...props}
    />
  );
}

function Trend({ result, step }: { result: Result; step: Step }) {
  const words = useWords();
  const { t, day, people: namesOf, stepName, stepDemand } = words;
  const { workout } = result;
  const [personId, setPersonId] = useState(result.people[0]?.id);
  const { people } = resultOf(workout, personId);
  const trend = exerciseTrend({ step, people }, useDigests(), EXERCISE_SYNONYMS);
  const { efforts, sound, best } = trend;
  const [first, latest] = [sound[0], sound.at(-1)];
  const figureOf = (effort: Effort) => words.effort(step, effort);
  const header = (
    <Card
      className="mb-1.5"
      title={stepDemand(step) || stepName(step)}
      caption={dotted(
        t('trend.count', { count: efforts.length }),
        !isOwnerAlone(result.people) && namesOf(people),
      )}
    >
      {result.kind === 'class' && (
        <PersonChoice people={result.people} value={personId} onChange={setPersonId} />
      )}
      {first && latest && best && first !== latest && (
        <>
          <Headlines
            first={figureOf(first)}
            latest={figureOf(latest)}
            best={figureOf(best)}
            testID="trend"
          />
          <TrendChart line={lineOfTrend(trend)} from={day(first.digest)} to={day(latest.digest)} />
        </>
      )}
    </Card>
  );
  return (
    <PushedScreen title={stepName(step)}>
      <ListBody
        tabIndex={0}
        data={efforts}
        keyExtractor={({ digest, column }) => `${digest.id} ${column}`}
        renderItem={({ item }) => (
          <EffortRow
            effort={item}
            figure={figureOf(item)}
            isBest={item === best && sound.length > 1}
            isOrigin={item.digest.id === workout.id && item.column === step.column}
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
