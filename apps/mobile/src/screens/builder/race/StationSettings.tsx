import {
  followsDivision,
  hasOwnBases,
  loadsNameOf,
  withDivisionLoads,
  withStandardBases,
} from '@tracker/core/draft/presets';
import { fieldOf } from '@tracker/core/draft/rows';
import type { DraftRow } from '@tracker/core/formats/draftSchemas';
import { isLoadPerHand, standardOf } from '@tracker/core/plan/race';
import { Button, Disclosure, Text, Toggle } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';
import { problemsOf, type DraftStore } from '../draftStore';
import { RowErrors, RowInput } from '../RowInput';

function StationFields({ store, row }: { store: DraftStore; row: DraftRow }) {
  const { t, exerciseName } = useWords();
  const field = (name: 'target' | 'load', caption: string) => (
    <RowInput
      store={store}
      rowId={row.id}
      field={name}
      className="flex-1"
      label={dotted(exerciseName(row), caption)}
      caption={caption}
      testID={`race-${name}`}
      inputMode={name === 'load' ? 'decimal' : 'numeric'}
      selectTextOnFocus
    />
  );
  return (
    <View className="gap-1">
      <Text variant="label">{exerciseName(row)}</Text>
      <View className="flex-row gap-2">
        {field('target', t('race.base', { unit: t(`workout.${row.unit}`) }))}
        {standardOf(row)?.loads &&
          field('load', t(isLoadPerHand(row) ? 'race.loadPerHand' : 'race.load'))}
      </View>
      <RowErrors store={store} rowId={row.id} fields={['target', 'load']} />
    </View>
  );
}

export function StationSettings({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const rows = useStore(store, ({ draft }) => draft.rows);
  const problems = useStore(store, problemsOf);
  const stations = rows.filter(row => row.kind === 'station');
  const preset = useStore(store, ({ draft }) => loadsNameOf(draft));
  const isFollowing = useStore(store, ({ draft }) => followsDivision(draft));
  return (
    <Disclosure
      icon="station"
      title={t('race.setup')}
      caption={dotted(t(`race.${preset}`), hasOwnBases(rows) && t('race.ownBases'))}
      mustOpen={stations.some(
        row => problems?.[fieldOf(row, 'target')] ?? problems?.[fieldOf(row, 'load')],
      )}
      testID="race-settings"
    >
      <Toggle
        label={t('race.divisionLoads')}
        isOn={isFollowing}
        onChange={isOn => store.edit(withDivisionLoads(store.getState().draft, isOn))}
        testID="division-loads"
      />
      <Text variant="caption" tone="ink-faint">
        {t('race.loadsNeverScale')}
      </Text>
      {stations.map(row => (
        <StationFields key={row.id} row={row} store={store} />
      ))}
      <Button
        size="small"
        look="soft"
        icon="again"
        label={t('race.reset')}
        disabled={!hasOwnBases(rows)}
        onPress={() => store.editRows(withStandardBases)}
      />
    </Disclosure>
  );
}
