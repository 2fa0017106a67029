import { LIMITS, SCALING_PRESETS, scalingKey } from '@tracker/core';
import { Card, Choice, StepSlider } from '@tracker/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ScrollBody } from '@/components/layout/Screen';
import type { DraftStore } from '../draftStore';
import { RaceCourse } from './RaceCourse';
import { StationSettings } from './StationSettings';

function PercentSlider({ store, kind }: { store: DraftStore; kind: 'station' | 'run' }) {
  const { t } = useTranslation();
  const field = `${kind}Pct` as const;
  const value = useStore(store, ({ draft }) => draft[field]);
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
      onChange={update => store.edit({ [field]: update(store.getState().draft[field]) })}
      testID={`${kind}-pct`}
    />
  );
}

function Shortcuts({ store }: { store: DraftStore }) {
  const { t } = useTranslation();
  const chosen = useStore(
    store,
    ({ draft }) =>
      SCALING_PRESETS.find(shortcut => scalingKey(shortcut) === scalingKey(draft))?.name,
  );
  function choose(name: string) {
    const shortcut = SCALING_PRESETS.find(other => other.name === name);
    if (shortcut) store.edit({ stationPct: shortcut.stationPct, runPct: shortcut.runPct });
  }
  return (
    <Choice
      label={t('race.shortcuts')}
      options={SCALING_PRESETS.map(({ name }) => ({ value: name, label: t(`race.${name}`) }))}
      value={chosen}
      onChange={choose}
    />
  );
}

type RaceSetupProps = { store: DraftStore; header: ReactElement; footer: ReactElement };

export function RaceSetup({ store, header, footer }: RaceSetupProps) {
  return (
    <ScrollBody>
      {header}
      <Card>
        <PercentSlider store={store} kind="station" />
        <PercentSlider store={store} kind="run" />
        <Shortcuts store={store} />
      </Card>
      <StationSettings store={store} />
      <RaceCourse store={store} />
      {footer}
    </ScrollBody>
  );
}
