import { lineUpOf, resultOf, rulesOf, type Workout } from '@tracker/core';
import { Button } from '@tracker/ui';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { useLineUp } from '@/components/people/useLineUp';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useRoster } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useWorkout } from '@/stores/history';

function Again({ workout }: { workout: Workout }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const startWorkout = useStartWorkout();
  const people = useLineUp(rulesOf(workout.routine).hasOwnPace, lineUpOf(workout, useRoster()));
  const { templateId, routine, splitPlan } = workout;

  function start() {
    const who = people.read();
    if (!who) return;
    startWorkout({ templateId, routine, splitPlan, ...who }, () => {
      // A half-built workout stays beneath.
      const { routes } = navigation.getState();
      const kept = routes.findLastIndex(({ name }) => name === 'Tabs' || name === 'Builder') + 1;
      navigation.pop(routes.length - kept);
      navigation.navigate('Live');
    });
  }

  return (
    <PushedScreen
      title={resultOf(workout).name}
      footer={
        <Button icon="play" label={t('builder.start')} testID="line-up-start" onPress={start} />
      }
    >
      <ScrollBody>
        <LineUpEditor startsOpen state={people} />
      </ScrollBody>
    </PushedScreen>
  );
}

/** Before a group does a workout again, so that absentees can be dropped. */
export function LineUpScreen({ route }: ScreenProps<'LineUp'>) {
  const workout = useWorkout(route.params.workoutId);
  return workout ? <Again workout={workout} /> : null;
}
