import { lineUpOf } from '@tracker/core/draft/lineUp';
import { allowsOwnPace, whoOf } from '@tracker/core/plan/plan';
import { logOf } from '@tracker/core/record/revision';
import { repeatOf, type Result } from '@tracker/core/results/result';
import { Button } from '@tracker/ui';
import { PushedScreen, ScrollBody } from '@/components/layout/Screen';
import { LineUpEditor } from '@/components/people/LineUpEditor';
import { useLineUp } from '@/components/people/useLineUp';
import { useRoster } from '@/hooks/useRoster';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useResult } from '@/stores/history';
import { listTemplates } from '@/stores/templates';

function Again({ result }: { result: Result }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const startWorkout = useStartWorkout();
  const { workout, lane } = result;
  const who =
    lane === undefined ? whoOf(workout.routine, logOf(workout).lanes) : { people: result.people };
  const people = useLineUp({
    offersOwnPace: allowsOwnPace(workout.routine),
    first: lineUpOf(who, useRoster()),
  });

  function start() {
    const chosen = people.read();
    if (!chosen) return;
    startWorkout({ ...repeatOf(result, listTemplates()), ...chosen }, () => {
      // A half-built workout stays beneath.
      const { routes } = navigation.getState();
      const kept = routes.findLastIndex(({ name }) => name === 'Tabs' || name === 'Builder') + 1;
      navigation.pop(routes.length - kept);
      navigation.navigate('Live');
    });
  }

  return (
    <PushedScreen
      title={result.name}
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
  const result = useResult(route.params);
  return result ? <Again result={result} /> : null;
}
