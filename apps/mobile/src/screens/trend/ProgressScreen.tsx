import { hasPerson, isOwnerAlone, peopleKey } from '@tracker/core/plan/people';
import { standingOf } from '@tracker/core/results/bests';
import { addressOf, type Digest } from '@tracker/core/results/digest';
import {
  byPeople,
  landmarksOf,
  resultsAt,
  seriesAt,
  type Series,
} from '@tracker/core/results/series';
import { Button, EmptyBox, Overline } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { ListBody } from '@/components/layout/ListBody';
import { PushedScreen } from '@/components/layout/Screen';
import { PersonChoice } from '@/components/people/PersonChoice';
import { useDigests } from '@/hooks/useDigests';
import { useNamesNow } from '@/hooks/useRoster';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { openWorkout } from '@/stores/history';
import { SeriesCard } from './SeriesCard';
import { StepTable } from './StepTable';
import { TrendRow } from './TrendRow';

function AttemptRow({ digest, title, isBest }: { digest: Digest; title: string; isBest: boolean }) {
  const { t, outcome, earlyEnd } = useWords();
  const { isDoubtful } = standingOf(digest, useDigests());
  return (
    <TrendRow
      digest={digest}
      figure={outcome(digest)}
      detail={dotted(digest.name !== title && digest.name, digest.note)}
      caveat={dotted(earlyEnd(digest), isDoubtful && t('workout.doubtful'))}
      isBest={isBest}
    />
  );
}

function CompareLandmarks({ series }: { series: Series }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const addresses = landmarksOf(series).map(addressOf);
  const label =
    series.sound.length < 2
      ? 'summary.compare'
      : addresses.length > 2
        ? 'trend.compareThree'
        : 'trend.compareTwo';
  return (
    <Button
      look="dark"
      icon="analysis"
      label={t(label)}
      testID="progress-compare"
      onPress={() => navigation.push('Comparison', { addresses })}
    />
  );
}

/** The results of a template, or of any workout that was repeated, for one person or team at a time. */
export function ProgressScreen({ route: { params } }: ScreenProps<'Progress'>) {
  const { t, people: namesOf } = useWords();
  const namedNow = useNamesNow();
  const history = useDigests();
  const entrants = [...byPeople(resultsAt(params.work, history))].map(([id, [latest]]) => {
    const people = latest?.people ?? [];
    return { id, people, name: namesOf(namedNow(people)) };
  });
  const [chosen, setChosen] = useState(peopleKey(params.people));
  const entrant =
    entrants.find(({ id }) => id === chosen) ??
    entrants.find(({ people }) => params.people.some(({ id }) => hasPerson(people, id))) ??
    entrants[0];
  const series = seriesAt(params.work, entrant?.id ?? '', history);
  const { attempts, sound, best } = series;
  const routine = openWorkout(sound.at(-1) ?? attempts[0])?.routine;
  const title = params.title ?? attempts[0]?.name ?? t('trend.title');

  const header = entrant && routine && (
    <View className="gap-3">
      <PersonChoice
        isOnGround
        people={entrants}
        value={entrant.id}
        onChange={(id = '') => setChosen(id)}
      />
      <SeriesCard
        series={series}
        routine={routine}
        whose={entrants.length === 1 && !isOwnerAlone(entrant.people) ? entrant.name : undefined}
      />
      <StepTable attempts={attempts} />
      <Overline>{t('trend.attempts')}</Overline>
    </View>
  );
  return (
    <PushedScreen
      title={title}
      footer={attempts.length > 1 && <CompareLandmarks series={series} />}
    >
      <ListBody
        data={attempts}
        renderItem={({ item }) => (
          <AttemptRow digest={item} title={title} isBest={item === best && sound.length > 1} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyBox icon="analysis" title={t('templates.neverDone')} />}
      />
    </PushedScreen>
  );
}
