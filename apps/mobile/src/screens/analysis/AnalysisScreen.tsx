import type { RouteProp } from '@react-navigation/native';

import { hasPerson, isOwner } from '@tracker/core/plan/people';
import { scalingKey } from '@tracker/core/plan/race';
import { COMPARE_COUNT } from '@tracker/core/results/compare';
import {
  addressOf,
  historyOfPerson,
  lanesIn,
  peopleIn,
  type Digest,
} from '@tracker/core/results/digest';

import { Button } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';

import { Footer, TabScreen } from '@/components/layout/Screen';
import { PersonChoice, usePersonFilter } from '@/components/people/PersonChoice';
import { ModeChoice } from '@/components/workout/ModeChoice';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import type { TabRoutes } from '@/navigation/routes';
import { Chooser, type Selection } from './Chooser';
import { Overview } from './Overview';

/** "Compare" on a workout arrives as new params, and starts a selection from it. */
function useSelection(
  history: readonly Digest[],
  params: TabRoutes['Analysis'],
  onArrival: () => void,
) {
  const [selection, setSelection] = useState<Selection>({ addresses: [] });
  const [seenParams, setSeenParams] = useState<typeof params>();
  if (params !== seenParams) {
    setSeenParams(params);
    onArrival();
    const found = (params?.addresses ?? []).flatMap(
      ({ workoutId, personId }) =>
        lanesIn(history).find(
          ({ id, people }) =>
            id === workoutId && (personId === undefined || hasPerson(people, personId)),
        ) ?? [],
    );
    const [[first], addresses] = [found, found.map(addressOf)];
    if (first)
      setSelection({
        tab: first.mode,
        combination: scalingKey(first),
        addresses,
        leading: addresses,
      });
  }
  return [selection, setSelection] as const;
}

export function AnalysisScreen({ route }: { route: RouteProp<TabRoutes, 'Analysis'> }) {
  const { t } = useWords();
  const history = useDigests();
  const people = peopleIn(history);
  const [person, setPerson] = usePersonFilter(people);
  const [selection, setSelection] = useSelection(history, route.params, () => setPerson(undefined));
  const digests = person === undefined ? lanesIn(history) : historyOfPerson(history, person);
  const latestMode = digests[0]?.mode ?? 'station';
  const tab = selection.tab ?? (history.length < COMPARE_COUNT.min ? latestMode : 'trends');
  // A trend is one person's.
  const trendsOf = person ?? (people.find(isOwner) ?? people[0])?.id;
  const show = (next: Selection['tab']) => setSelection({ tab: next, addresses: [] });
  const header = (
    <View className="gap-2">
      <ModeChoice
        first={{ value: 'trends', label: t('analysis.trends') }}
        value={tab}
        onChange={show}
        testID="analysis-mode"
      />
      <PersonChoice
        isOnGround
        offersEverybody={tab !== 'trends'}
        people={people}
        value={tab === 'trends' ? trendsOf : person}
        onChange={setPerson}
      />
    </View>
  );
  return (
    <TabScreen
      title={t('common.analysis')}
      caption={t(tab === 'trends' ? 'analysis.trendsCaption' : 'analysis.caption')}
    >
      {tab === 'trends' ? (
        <>
          <Overview personId={trendsOf ?? ''} header={header} />
          <Footer>
            <Button
              look="dark"
              size="small"
              icon="analysis"
              label={t('analysis.chooseWorkouts')}
              testID="analysis-choose"
              onPress={() => show(latestMode)}
            />
          </Footer>
        </>
      ) : (
        <Chooser
          mode={tab}
          digests={digests}
          selection={selection}
          onChange={setSelection}
          header={header}
        />
      )}
    </TabScreen>
  );
}
