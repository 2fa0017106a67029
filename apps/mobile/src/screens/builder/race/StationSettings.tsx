import {
  DIVISIONS,
  fieldOf,
  isLoadPerHand,
  standardOf,
  type Division,
  type DraftRow,
} from '@tracker/core';
import { Button, Choice, Disclosure, Field, Text } from '@tracker/ui';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { dotted, useWords } from '@/i18n/words';
import { changeRow } from '../draftEdits';
import type { DraftState } from '../useDraft';

const PRESETS = ['noLoads', ...DIVISIONS] as const;

const presetLoad = (row: DraftRow, preset: Division | 'noLoads') =>
  preset === 'noLoads' ? '' : String(standardOf(row)?.loads?.[preset] ?? '');
const standardBase = (row: DraftRow) => String(standardOf(row)?.target.value ?? row.target);

type StationSettingsProps = Pick<DraftState, 'editRows' | 'inputs' | 'problems'> & {
  rows: DraftRow[];
};

function StationFields({
  row,
  editRows,
  inputs,
  problems,
}: Omit<StationSettingsProps, 'rows'> & { row: DraftRow }) {
  const { t, exerciseName, problem } = useWords();
  const field = (name: 'target' | 'load', caption: string) => (
    <Field
      ref={inputs.register(fieldOf(row, name))}
      className="flex-1"
      label={dotted(exerciseName(row), caption)}
      caption={caption}
      testID={`race-${name}`}
      inputMode={name === 'load' ? 'decimal' : 'numeric'}
      selectTextOnFocus
      value={row[name]}
      error={problem(problems?.[fieldOf(row, name)])}
      onChangeText={typed => editRows(rows => changeRow(rows, row.id, { [name]: typed }))}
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
    </View>
  );
}

export const StationSettings = memo(function StationSettings({
  rows,
  ...form
}: StationSettingsProps) {
  const { t } = useWords();
  const { editRows, problems } = form;
  const stations = rows.filter(row => row.kind === 'station');
  // Two divisions share their loads, so the one that was tapped is remembered to tell them apart.
  const [tapped, setTapped] = useState<(typeof PRESETS)[number]>('noLoads');
  const preset = [tapped, ...PRESETS].find(name =>
    stations.every(row => row.load.trim() === presetLoad(row, name)),
  );
  const hasOwnBases = stations.some(row => row.target.trim() !== standardBase(row));
  return (
    <Disclosure
      icon="station"
      title={t('race.setup')}
      caption={dotted(t(`race.${preset ?? 'ownLoads'}`), hasOwnBases && t('race.ownBases'))}
      mustOpen={stations.some(
        row => problems?.[fieldOf(row, 'target')] ?? problems?.[fieldOf(row, 'load')],
      )}
      testID="race-settings"
    >
      <Choice
        label={t('race.division')}
        options={PRESETS.map(value => ({ value, label: t(`race.${value}`) }))}
        value={preset}
        onChange={name => {
          setTapped(name);
          editRows(current => current.map(row => ({ ...row, load: presetLoad(row, name) })));
        }}
      />
      <Text variant="caption" tone="ink-faint">
        {t('race.loadsNeverScale')}
      </Text>
      {stations.map(row => (
        <StationFields key={row.id} row={row} {...form} />
      ))}
      <Button
        size="small"
        look="soft"
        icon="again"
        label={t('race.reset')}
        disabled={!hasOwnBases}
        onPress={() =>
          editRows(current => current.map(row => ({ ...row, target: standardBase(row) })))
        }
      />
    </Disclosure>
  );
});
