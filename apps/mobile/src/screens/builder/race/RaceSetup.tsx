import type { RACE_PARTS } from '@tracker/core/draft/edits';
import { rowsOfRace } from '@tracker/core/draft/edits';
import { isBlankRow } from '@tracker/core/draft/rows';

import { Button, Card, Disclosure } from '@tracker/ui';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { ScrollBody } from '@/components/layout/Screen';
import type { LineUpState } from '@/components/people/useLineUp';
import { ScalingFields } from '@/components/workout/ScalingFields';
import { newId } from '@/device/ids';
import { useWords } from '@/i18n/words';
import type { DraftStore } from '../draftStore';
import { RaceCourse } from './RaceCourse';
import { GoalCard, OwnSplits } from './RaceGoal';
import { StationSettings } from './StationSettings';

function Scaling({ store }: { store: DraftStore }) {
  const scaling = useStore(
    store,
    useShallow(({ draft: { stationPct, runPct } }) => ({ stationPct, runPct })),
  );
  return (
    <ScalingFields {...scaling} onChange={change => store.edit(change(store.getState().draft))} />
  );
}

function AsStations({ store }: { store: DraftStore }) {
  const { t, exerciseName } = useWords();

  function open(part: keyof typeof RACE_PARTS) {
    const race = store.read();
    if (!race) return;
    store.switchMode('station');
    store.editRows(rows => [
      ...rows.filter(row => !isBlankRow(row)),
      ...rowsOfRace(race, part, exerciseName, newId),
    ]);
  }

  return (
    <Disclosure
      icon="edit"
      title={t('race.asStations')}
      caption={t('race.asStationsHint')}
      testID="race-as-stations"
    >
      {(['wholeRace', 'firstHalf', 'lastHalf'] as const).map(part => (
        <Button
          key={part}
          size="small"
          look="soft"
          label={t(`race.${part}`)}
          testID={`race-${part}`}
          onPress={() => open(part)}
        />
      ))}
    </Disclosure>
  );
}

type RaceSetupProps = {
  store: DraftStore;
  people: LineUpState;
  header: ReactElement;
  footer: ReactElement;
};

export function RaceSetup({ store, people, header, footer }: RaceSetupProps) {
  return (
    <ScrollBody>
      {header}
      <Card>
        <Scaling store={store} />
      </Card>
      <GoalCard store={store} people={people} />
      <StationSettings store={store} />
      <RaceCourse store={store} />
      <OwnSplits store={store} />
      {footer}
      <AsStations store={store} />
    </ScrollBody>
  );
}
