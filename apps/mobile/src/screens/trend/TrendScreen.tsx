import {
  breakdownOf,
  exerciseTrend,
  formatSeconds,
  isOwnerAlone,
  personKey,
  rulesOf,
  stepsOf,
  wholeSeconds,
  type Effort,
  type Step,
  type Workout,
} from '@tracker/core';
import { Card, EmptyBox, Text, ValueRow } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { TimeTrend } from '@/components/charts/TimeTrend';
import { ListBody } from '@/components/layout/ListBody';
import { PushedScreen } from '@/components/layout/Screen';
import { PersonChoice } from '@/components/people/PersonChoice';
import { BestMark } from '@/components/workout/WorkoutLine';
import { useDigests } from '@/hooks/useDigests';
import { dotted, useWords } from '@/i18n/words';
import type { ScreenProps } from '@/navigation/routes';
import { openWorkout, useWorkout } from '@/stores/history';

type EffortRowProps = { effort: Effort; isBest: boolean; isOrigin: boolean };

/** As its Summary rounds it. */
function shownTime({ digest, step, ms }: Effort): string {
  const workout = digest.people.length === 1 ? openWorkout(digest) : undefined;
  return formatSeconds(
    (workout && breakdownOf(workout).splits[step.index]?.seconds) ?? wholeSeconds(ms),
  );
}

function EffortRow({ effort, isBest, isOrigin }: EffortRowProps) {
  const { digest, step, isDoubtful } = effort;
  const { t, day, stepLabel } = useWords();
  const workout = openWorkout(digest);
  if (!workout) return null;
  const isOneOfMany = workout.routine.rounds > 1 || step.repeat !== undefined;
  return (
    <View
      testID="trend-row"
      className={`flex-row items-center gap-3 rounded-input border-2 bg-card px-3 py-2 ${isOrigin ? 'border-flame' : 'border-card'}`}
    >
      <View className="flex-1">
        <Text>{day(digest)}</Text>
        <Text variant="caption" tone="ink-faint" numberOfLines={2}>
          {dotted(
            isDoubtful && t('workout.doubtful'),
            isOneOfMany && stepLabel(step, workout.routine),
            digest.name,
          )}
        </Text>
      </View>
      {isBest && <BestMark />}
      <Text variant="dialog" tabular testID="trend-time">
        {shownTime(effort)}
      </Text>
    </View>
  );
}

function Trend({ workout, step }: { workout: Workout; step: Step }) {
  const { t, day, person: nameOf, scaling, stepName, stepDemand } = useWords();
  const { routine, participants } = workout;
  const history = useDigests();
  const [key, setKey] = useState<string>();
  const person = participants.find(member => personKey(member) === key) ?? participants[0];
  if (!person) return null;
  const { efforts, best } = exerciseTrend({ routine, step, person }, history, openWorkout);
  const charted = efforts.filter(({ isDoubtful }) => !isDoubtful).reverse();
  const [first, last] = [charted[0], charted.at(-1)];
  const header = (
    <Card
      className="mb-1.5"
      title={stepDemand(step) || stepName(step)}
      caption={dotted(
        t('trend.count', { count: efforts.length }),
        !isOwnerAlone(participants) && nameOf(person),
        rulesOf(routine).isCourse && scaling(routine),
      )}
    >
      <PersonChoice people={participants} value={personKey(person)} onChange={setKey} />
      {first && last && first !== last && (
        <TimeTrend
          points={charted.map(effort => ({ seconds: effort.ms / 1000, isBest: effort === best }))}
          from={day(first.digest)}
          to={day(last.digest)}
        />
      )}
      {best && first !== last && (
        <ValueRow
          label={dotted(t('workout.best'), day(best.digest))}
          value={shownTime(best)}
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
  const workout = useWorkout(route.params.workoutId);
  const step = workout && stepsOf(workout.routine).find(({ id }) => id === route.params.stepId);
  return workout && step ? <Trend workout={workout} step={step} /> : null;
}
