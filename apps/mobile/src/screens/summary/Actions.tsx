import type { Workout } from '@tracker/core/formats/schemas';
import { isSomeoneElse } from '@tracker/core/plan/people';
import { followsTemplate } from '@tracker/core/plan/template';
import { logOf } from '@tracker/core/record/revision';
import type { Result } from '@tracker/core/results/result';
import { Button } from '@tracker/ui';
import { View } from 'react-native';
import { useNamesNow } from '@/hooks/useRoster';
import { useRepeatWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { addTemplate, listTemplates, readTemplate } from '@/stores/templates';
import { ExportCsv } from './ExportCsv';

const ACTION = { look: 'light', className: 'grow' } as const;

function SaveAsTemplate({ workout }: { workout: Workout }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  if (workout.templateId !== undefined && readTemplate(workout.templateId)) return null;

  function save() {
    const routine = { ...workout.routine, name: logOf(workout).name };
    const { id } =
      listTemplates().find(other => followsTemplate(routine, other)) ?? addTemplate(routine);
    navigation.popTo('Tabs', { screen: 'Templates', params: { shownId: id } });
  }

  return (
    <Button
      {...ACTION}
      icon="templates"
      label={t('builder.save')}
      testID="summary-template"
      onPress={save}
    />
  );
}

export function Actions({ result }: { result: Result }) {
  const { t, people } = useWords();
  const navigation = useAppNavigation();
  const repeatWorkout = useRepeatWorkout();
  const namedNow = useNamesNow();
  const { workout, workoutId, personId } = result;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...ACTION}
        icon="image"
        label={t('summary.story')}
        testID="summary-story"
        onPress={() => navigation.navigate('Story', { workoutId, personId })}
      />
      <Button
        {...ACTION}
        icon="analysis"
        label={t('summary.compare')}
        testID="summary-compare"
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Analysis', params: { workoutId, personId } })
        }
      />
      <SaveAsTemplate workout={workout} />
      <ExportCsv result={result} />
      <Button
        look="dark"
        className="w-full"
        icon="again"
        label={
          isSomeoneElse(result.people)
            ? t('summary.againFor', {
                people: people(namedNow(result.people)),
              })
            : t('summary.again')
        }
        testID="summary-again"
        onPress={() => repeatWorkout(result, () => navigation.replace('Live'))}
      />
    </View>
  );
}
