import type { Mode } from '@tracker/core/formats/schemas';
import { isRace, scalingKey } from '@tracker/core/plan/race';
import { COMPARE_COUNT, compareRefusal } from '@tracker/core/results/compare';
import { addressOf, type Digest } from '@tracker/core/results/digest';
import type { Address } from '@tracker/core/results/result';
import { Button, EmptyBox } from '@tracker/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListBody } from '@/components/layout/ListBody';
import { Footer } from '@/components/layout/Screen';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { Candidate, Combinations, RaceProgress } from './Candidates';

export type Selection = {
  tab?: Mode | 'trends';
  combination?: string;
  addresses: Address[];
  /** Those that it arrived with. They lead the list, to be in view. */
  leading?: Address[];
};

const rowKeyOf = (digest: Digest) => JSON.stringify(addressOf(digest));

const isAmong = (addresses: readonly Address[], { id, personId }: Digest) =>
  addresses.some(other => other.workoutId === id && other.personId === personId);

type ChooserProps = {
  mode: Mode;
  digests: readonly Digest[];
  selection: Selection;
  onChange: (selection: Selection) => void;
  header: ReactNode;
};

/** The list of workouts to choose from, and the button that compares them. */
export function Chooser({ mode, digests, selection, onChange, header }: ChooserProps) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const { combination, addresses, leading = [] } = selection;
  const isCourse = isRace({ mode });
  const ofMode = digests.filter(digest => digest.mode === mode);
  const candidates = isCourse
    ? ofMode.filter(digest => scalingKey(digest) === combination)
    : ofMode;
  const chosen = candidates.filter(digest => isAmong(addresses, digest));
  const awaitsCombination = candidates.length === 0 && ofMode.length >= COMPARE_COUNT.min;
  const hasEnough = candidates.length >= COMPARE_COUNT.min;
  const ordered = new Set([
    ...candidates.filter(digest => isAmong(leading, digest)),
    ...candidates,
  ]);
  const [latest] = candidates;

  // Built from what is chosen now, so that a workout restored from the Trash does not rejoin.
  function toggle(digest: Digest) {
    const next = chosen.includes(digest)
      ? chosen.filter(other => other !== digest)
      : [...chosen, digest];
    onChange({ ...selection, tab: mode, addresses: next.map(addressOf) });
  }

  const list = (
    <ListBody
      // Each arrival starts at the top.
      key={JSON.stringify(leading)}
      keyExtractor={rowKeyOf}
      data={hasEnough ? [...ordered] : []}
      renderItem={({ item }) => (
        <Candidate
          digest={item}
          isChosen={chosen.includes(item)}
          isDisabled={!chosen.includes(item) && chosen.length >= COMPARE_COUNT.max}
          onToggle={toggle}
        />
      )}
      ListHeaderComponent={
        <View className="gap-2 pb-1.5">
          {header}
          {isCourse && (
            <Combinations
              digests={ofMode}
              value={latest && combination}
              onChange={key => onChange({ tab: mode, combination: key, addresses: [] })}
            />
          )}
          {isCourse && latest && leading.length === 0 && <RaceProgress latest={latest} />}
        </View>
      }
      ListEmptyComponent={
        awaitsCombination ? null : <EmptyBox icon="analysis" title={t('analysis.tooFew')} />
      }
    />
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
    <>
      {list}
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}
