import type { RouteProp } from '@react-navigation/native';
import { withFirst } from '@tracker/core/collections';
import type { Mode } from '@tracker/core/formats/schemas';
import { hasPerson } from '@tracker/core/plan/people';
import { isRace, scalingKey } from '@tracker/core/plan/race';
import { COMPARE_COUNT, compareRefusal, raceCombinations } from '@tracker/core/results/compare';
import {
  addressOf,
  historyOfPerson,
  lanesIn,
  peopleIn,
  type Digest,
} from '@tracker/core/results/digest';
import type { Address } from '@tracker/core/results/result';
import { Button, Choice, EmptyBox, Icon, Overline, PressableCard, Text } from '@tracker/ui';
import { useRef, useState } from 'react';
import { useWindowDimensions, View, type FlatList, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListBody } from '@/components/layout/ListBody';
import { TabScreen } from '@/components/layout/Screen';
import { PersonChoice, usePersonFilter } from '@/components/people/PersonChoice';
import { ModeChoice } from '@/components/workout/ModeChoice';
import { WorkoutLine } from '@/components/workout/WorkoutLine';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';
import { useAppNavigation, type TabRoutes } from '@/navigation/routes';
import { RaceProgress } from './RaceProgress';

/** Without a mode, that of the latest workout is shown. `firstId` leads the list, to be in view. */
type Selection = { mode?: Mode; combination?: string; addresses: Address[]; firstId?: string };

const rowKeyOf = (digest: Digest) => JSON.stringify(addressOf(digest));

/** The screen's bars and two rows: the header gives up what a preselected workout needs to be in view. */
const BESIDES_HEADER = 400;

/** Spelt out, each combination takes a line. */
const MOST_SPELT_OUT = 3;

type CandidateProps = {
  digest: Digest;
  isChosen: boolean;
  isDisabled: boolean;
  onToggle: (digest: Digest) => void;
};

function Candidate({ digest, isChosen, isDisabled, onToggle }: CandidateProps) {
  const box = (
    <View
      className={`size-7 items-center justify-center rounded-full ${isChosen ? 'bg-flame-fill' : 'border-2 border-ink-faint'}`}
    >
      {isChosen && <Icon name="check" colour="card" size={18} />}
    </View>
  );
  return (
    <PressableCard
      isRow
      role="checkbox"
      aria-checked={isChosen}
      disabled={isDisabled}
      className={isDisabled ? 'opacity-50' : ''}
      testID="analysis-row"
      onPress={() => onToggle(digest)}
    >
      <WorkoutLine digest={digest} leading={box} />
    </PressableCard>
  );
}

function Combinations({
  digests,
  value,
  onChange,
}: {
  digests: readonly Digest[];
  value?: string;
  onChange: (key: string) => void;
}) {
  const { t, scaling } = useWords();
  const combinations = raceCombinations(digests);
  const isShort = combinations.length > MOST_SPELT_OUT;
  const options = combinations.map(combination => ({
    value: scalingKey(combination),
    label: `${isShort ? t('workout.shortScaling', combination) : scaling(combination)} (${combination.count})`,
    testID: 'race-combination',
  }));
  if (options.length === 0) return null;
  return (
    <>
      <Overline>{t('analysis.combination')}</Overline>
      <Choice
        label={t('analysis.combination')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" tone="ink-soft" className="px-1">
        {t('analysis.combinationHint')}
      </Text>
    </>
  );
}

/** "Compare" on a workout arrives as new params, and starts a selection from that workout. */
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
    const first = lanesIn(history).find(
      ({ id, people }) =>
        id === params?.workoutId &&
        (params.personId === undefined || hasPerson(people, params.personId)),
    );
    if (first)
      setSelection({
        mode: first.mode,
        combination: scalingKey(first),
        addresses: [addressOf(first)],
        firstId: first.id,
      });
  }
  return [selection, setSelection] as const;
}

export function AnalysisScreen({ route }: { route: RouteProp<TabRoutes, 'Analysis'> }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const history = useDigests();
  const people = peopleIn(history);
  const [person, setPerson] = usePersonFilter(people);
  const digests = person === undefined ? lanesIn(history) : historyOfPerson(history, person);
  const [selection, setSelection] = useSelection(history, route.params, () => setPerson(undefined));
  const { combination, addresses, firstId } = selection;
  const list = useRef<FlatList<Digest>>(null);
  const revealedId = useRef<string>(undefined);
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const mode = selection.mode ?? digests[0]?.mode ?? 'station';

  const isCourse = isRace({ mode });
  const ofMode = digests.filter(digest => digest.mode === mode);
  const candidates = isCourse
    ? ofMode.filter(digest => scalingKey(digest) === combination)
    : ofMode;
  const chosen = candidates.filter(({ id, personId }) =>
    addresses.some(other => other.workoutId === id && other.personId === personId),
  );
  const awaitsCombination = candidates.length === 0 && ofMode.length >= COMPARE_COUNT.min;
  const hasEnough = candidates.length >= COMPARE_COUNT.min;

  // Built from what is chosen now, so that a workout restored from the Trash does not rejoin.
  function toggle(digest: Digest) {
    const next = chosen.includes(digest)
      ? chosen.filter(other => other !== digest)
      : [...chosen, digest];
    setSelection({ ...selection, mode, addresses: next.map(addressOf) });
  }

  function revealFirst({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (firstId && firstId !== revealedId.current)
      list.current?.scrollToOffset({
        offset: Math.max(0, layout.height + BESIDES_HEADER - (height - top - bottom)),
        animated: false,
      });
    revealedId.current = firstId;
  }

  const header = (
    <View key={firstId} className="gap-2 pb-1.5" onLayout={revealFirst}>
      <ModeChoice
        value={mode}
        onChange={next => setSelection({ mode: next, addresses: [] })}
        testID="analysis-mode"
      />
      <PersonChoice
        offersEverybody
        isOnGround
        people={people}
        value={person}
        onChange={setPerson}
      />
      {isCourse && (
        <Combinations
          digests={ofMode}
          value={combination}
          onChange={key => setSelection({ mode, combination: key, addresses: [] })}
        />
      )}
      {isCourse && candidates.length > 0 && (
        <RaceProgress key={combination} races={candidates} startsOpen={!firstId} />
      )}
    </View>
  );
  const footer = hasEnough && (
    <Button
      label={
        chosen.length < COMPARE_COUNT.min
          ? t('analysis.choose', COMPARE_COUNT)
          : t('analysis.compare', { count: chosen.length })
      }
      disabled={compareRefusal(chosen) !== undefined}
      testID="analysis-compare"
      onPress={() => navigation.navigate('Comparison', { addresses: chosen.map(addressOf) })}
    />
  );
  return (
    <TabScreen title={t('common.analysis')} caption={t('analysis.caption')} footer={footer}>
      <ListBody
        ref={list}
        keyExtractor={rowKeyOf}
        data={hasEnough ? withFirst(candidates, ({ id }) => id === firstId) : []}
        renderItem={({ item }) => {
          const isChosen = chosen.includes(item);
          return (
            <Candidate
              digest={item}
              isChosen={isChosen}
              isDisabled={!isChosen && chosen.length >= COMPARE_COUNT.max}
              onToggle={toggle}
            />
          );
        }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          awaitsCombination ? null : <EmptyBox icon="analysis" title={t('analysis.tooFew')} />
        }
      />
    </TabScreen>
  );
}
