import { isOwnerAlone } from '@tracker/core/plan/people';
import { scalingKey } from '@tracker/core/plan/race';
import { raceCombinations } from '@tracker/core/results/compare';
import { partsOf, type Digest } from '@tracker/core/results/digest';
import { byPeople, resultsAt } from '@tracker/core/results/series';
import { Choice, Icon, Overline, PressableCard, Text } from '@tracker/ui';
import { View } from 'react-native';
import { SeriesRow } from '@/components/progress/SeriesRow';
import { WorkoutLine } from '@/components/workout/WorkoutLine';
import { useDigests } from '@/hooks/useDigests';
import { useWords } from '@/i18n/words';

/** Spelt out, each combination takes a line. */
const MOST_SPELT_OUT = 3;

type CandidateProps = {
  digest: Digest;
  isChosen: boolean;
  isDisabled: boolean;
  onToggle: (digest: Digest) => void;
};

export function Candidate({ digest, isChosen, isDisabled, onToggle }: CandidateProps) {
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

export function Combinations({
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
  // Once one is chosen, its races need the room.
  const isShort = value !== undefined || combinations.length > MOST_SPELT_OUT;
  const options = combinations.map(combination => ({
    value: scalingKey(combination),
    label: `${isShort ? t('workout.shortScaling', combination) : scaling(combination)} (${combination.count})`,
    testID: 'race-combination',
  }));
  if (options.length === 0) return null;
  return (
    <>
      {value === undefined && <Overline>{t('analysis.combination')}</Overline>}
      <Choice
        label={t('analysis.combination')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {value === undefined && (
        <Text variant="caption" tone="ink-soft" className="px-1">
          {t('analysis.combinationHint')}
        </Text>
      )}
    </>
  );
}

/** The way to the races like a combination's latest, for whoever did that. */
export function RaceProgress({ latest }: { latest: Digest }) {
  const { t, people } = useWords();
  const work = latest.signature;
  const [own = latest] = partsOf(latest);
  const attempts = byPeople(resultsAt(work, useDigests())).get(own.peopleKey) ?? [];
  return (
    <SeriesRow
      work={work}
      attempts={attempts}
      title={t('trend.title')}
      detail={isOwnerAlone(own.people) ? undefined : people(own.people)}
      testID="race-progress"
    />
  );
}
