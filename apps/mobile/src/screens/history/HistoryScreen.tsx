import { RACE_STATIONS, type Mode } from '@tracker/core/formats/schemas';
import { historyOfPerson, inLocalOrder, peopleIn, type Digest } from '@tracker/core/results/digest';
import { searchHistory } from '@tracker/core/results/search';
import { Button, EmptyBox, Input, Overline } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { ListBody } from '@/components/layout/ListBody';
import { TabScreen } from '@/components/layout/Screen';
import { PersonChoice, usePersonFilter } from '@/components/people/PersonChoice';
import { ModeChoice } from '@/components/workout/ModeChoice';
import { useDigests } from '@/hooks/useDigests';
import { useEverybody } from '@/hooks/useRoster';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen() {
  const { t, month } = useWords();
  const navigation = useAppNavigation();
  const digests = inLocalOrder(useDigests());
  const [filter, setFilter] = useState<Mode | 'all'>('all');
  const people = peopleIn(digests);
  const [person, setPerson] = usePersonFilter(people);
  const everybody = useEverybody();
  const [query, setQuery] = useState('');
  const found = searchHistory(
    person === undefined ? digests : historyOfPerson(digests, person),
    query,
    {
      people: everybody,
      raceExercises: Object.fromEntries(
        (['run', ...RACE_STATIONS] as const).map(slot => [slot, t(`exercises.${slot}`)]),
      ),
    },
  );
  const shown = filter === 'all' ? found : found.filter(({ mode }) => mode === filter);

  const addResult = () => navigation.navigate('Entry');

  // Months are found row by row, so that opening the list costs the same after years.
  function renderRow({ item, index }: { item: Digest; index: number }) {
    const above = shown[index - 1];
    const heading = month(item);
    return (
      <>
        {(!above || month(above) !== heading) && <Overline>{heading}</Overline>}
        <HistoryRow digest={item} />
      </>
    );
  }

  return (
    <TabScreen
      title={t('common.history')}
      caption={t('history.count', { count: shown.length })}
      action={
        <>
          <Button
            size="icon"
            look="light"
            icon="add"
            label={t('entry.title')}
            testID="add-result"
            onPress={addResult}
          />
          <Button
            size="icon"
            look="light"
            icon="trash"
            label={t('common.trash')}
            testID="open-trash"
            onPress={() => navigation.navigate('Trash')}
          />
        </>
      }
    >
      <ListBody
        data={shown}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="gap-2">
            {digests.length > 0 && (
              <Input
                label={t('history.search')}
                placeholder={t('history.search')}
                inputMode="search"
                enterKeyHint="search"
                clearButtonMode="while-editing"
                testID="history-search"
                value={query}
                onChangeText={setQuery}
              />
            )}
            <ModeChoice
              first={{ value: 'all', label: t('history.all') }}
              value={filter}
              onChange={setFilter}
              testID="history-filter"
            />
            <PersonChoice
              offersEverybody
              isOnGround
              people={people}
              value={person}
              onChange={setPerson}
            />
          </View>
        }
        ListEmptyComponent={
          digests.length > 0 ? (
            <EmptyBox icon="search" title={t('history.noMatch')} hint={t('history.noMatchHint')} />
          ) : (
            <EmptyBox icon="history" title={t('history.empty')} hint={t('history.emptyHint')}>
              <Button look="dark" label={t('entry.title')} onPress={addResult} />
            </EmptyBox>
          )
        }
      />
    </TabScreen>
  );
}
