import type { Workout } from '@tracker/core/formats/schemas';
import { isSomeoneElse } from '@tracker/core/plan/people';
import { followsTemplate } from '@tracker/core/plan/template';
import { logOf } from '@tracker/core/record/revision';
import { doubtsIn, previousLike } from '@tracker/core/results/bests';
import { addressOf } from '@tracker/core/results/digest';
import type { Result } from '@tracker/core/results/result';
import { Button } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useDigests } from '@/hooks/useDigests';
import { useNamesNow } from '@/hooks/useRoster';
import { useRepeatWorkout } from '@/hooks/useStartWorkout';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { addTemplate, listTemplates, readTemplate } from '@/stores/templates';

import { ExportCsv } from './ExportCsv';
import { ShareText } from './ShareText';
import { WayBack } from './WayBack';

type Props = { result: Result };

const ACTION = { size: 'small', look: 'light', className: 'grow' } as const;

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
      look="light"
      className="grow"
      icon="templates"
      label={t('builder.save')}
      testID="summary-template"
      onPress={save}
    />
  );
}

/** With the last one like it; without one, with whichever are chosen in Analysis. */
function Compare({ result }: Props) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const previous = previousLike(result, useDigests());
  const { workoutId, personId, lane } = result;
  const own = { workoutId, personId };
  const compare = () =>
    previous && lane !== undefined
      ? navigation.push('Comparison', { addresses: [addressOf(previous), own] })
      : navigation.popTo('Tabs', { screen: 'Analysis', params: { addresses: [own] } });
  return (
    <Button
      {...ACTION}
      icon="analysis"
      label={t('summary.compare')}
      testID="summary-compare"
      onPress={compare}
    />
  );
}

/** What can be done with the result itself. */
export function Actions({ result }: Props) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const { workoutId, personId } = result;
  // The card of doubts has a Correct of its own.
  const isInDoubt = doubtsIn(result, useDigests()).length > 0;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {!isInDoubt && (
          <Button
            {...ACTION}
            icon="edit"
            label={t('correction.open')}
            testID="summary-edit"
            onPress={() => navigation.navigate('Correction', { workoutId, personId })}
          />
        )}
        <Compare result={result} />
        <Button
          {...ACTION}
          look={isSharing ? 'dark' : 'light'}
          icon="share"
          label={t('story.share')}
          aria-expanded={isSharing}
          testID="summary-share"
          onPress={() => setIsSharing(!isSharing)}
        />
      </View>
      {isSharing && (
        <View className="gap-1.5 rounded-hero bg-recessed p-1.5">
          <Button
            look="light"
            icon="image"
            label={t('summary.story')}
            testID="summary-story"
            onPress={() => navigation.navigate('Story', { workoutId, personId })}
          />
          <ShareText result={result} />
          <ExportCsv result={result} />
        </View>
      )}
      <WayBack result={result} />
    </View>
  );
}

/** The ways to do the workout once more. */
export function Reuse({ result }: Props) {
  const { t, people } = useWords();
  const navigation = useAppNavigation();
  const repeatWorkout = useRepeatWorkout();
  const namedNow = useNamesNow();
  return (
    <View className="flex-row flex-wrap gap-2">
      <SaveAsTemplate workout={result.workout} />
      <Button
        look="dark"
        className="max-w-full grow"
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
