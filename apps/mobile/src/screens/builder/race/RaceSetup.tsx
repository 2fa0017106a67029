import { LIMITS, scalingKey } from '@tracker/core';
import { Card, Choice, StepSlider } from '@tracker/ui';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollBody } from '@/components/Screen';
import { useRevealFocusedInput } from '@/components/useRevealFocusedInput';
import { useWords } from '@/i18n/words';
import type { DraftState } from '../useDraft';
import { RaceCourse } from './RaceCourse';
import { StationSettings } from './StationSettings';

const SHORTCUTS = [
  { name: 'full', stationPct: 100, runPct: 100 },
  { name: 'threeQuarters', stationPct: 75, runPct: 75 },
  { name: 'half', stationPct: 50, runPct: 50 },
  { name: 'halfRuns', stationPct: 100, runPct: 50 },
  { name: 'runsOnly', stationPct: 0, runPct: 100 },
  { name: 'stationsOnly', stationPct: 100, runPct: 0 },
] as const;

type Edit = DraftState['edit'];

const PercentSlider = memo(function PercentSlider({
  kind,
  value,
  edit,
}: {
  kind: 'station' | 'run';
  value: number;
  edit: Edit;
}) {
  const { t } = useWords();
  const name = t(`workout.${kind}s`);
  return (
    <StepSlider
      labels={{
        name,
        value: `${value} %`,
        less: t('race.less', { name }),
        more: t('race.more', { name }),
      }}
      range={LIMITS.percent}
      value={value}
      onChange={percent => edit({ [`${kind}Pct`]: percent })}
      testID={`${kind}-pct`}
    />
  );
});

const Shortcuts = memo(function Shortcuts({
  chosen,
  edit,
}: {
  chosen: string | undefined;
  edit: Edit;
}) {
  const { t } = useWords();
  function choose(name: string) {
    const shortcut = SHORTCUTS.find(other => other.name === name);
    if (shortcut) edit({ stationPct: shortcut.stationPct, runPct: shortcut.runPct });
  }
  return (
    <Choice
      label={t('race.shortcuts')}
      options={SHORTCUTS.map(({ name }) => ({ value: name, label: t(`race.${name}`) }))}
      value={chosen}
      onChange={choose}
    />
  );
});

export function RaceSetup({ state, header }: { state: DraftState; header: ReactElement }) {
  const { draft, edit, editRows, inputs, problems } = state;
  const scroll = useRef<ScrollView>(null);
  useRevealFocusedInput(useCallback(() => scroll.current, []));
  return (
    <ScrollBody ref={scroll}>
      {header}
      <Card>
        <PercentSlider kind="station" value={draft.stationPct} edit={edit} />
        <PercentSlider kind="run" value={draft.runPct} edit={edit} />
        <Shortcuts
          chosen={SHORTCUTS.find(shortcut => scalingKey(shortcut) === scalingKey(draft))?.name}
          edit={edit}
        />
      </Card>
      <RaceCourse draft={draft} />
      <StationSettings rows={draft.rows} editRows={editRows} inputs={inputs} problems={problems} />
    </ScrollBody>
  );
}
