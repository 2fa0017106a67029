import { Card } from '@tracker/ui';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { ScrollBody } from '@/components/layout/Screen';
import { ScalingFields } from '@/components/workout/ScalingFields';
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

type RaceSetupProps = { store: DraftStore; header: ReactElement; footer: ReactElement };

export function RaceSetup({ store, header, footer }: RaceSetupProps) {
  return (
    <ScrollBody>
      {header}
      <Card>
        <Scaling store={store} />
      </Card>
      <GoalCard store={store} />
      <StationSettings store={store} />
      <RaceCourse store={store} />
      <OwnSplits store={store} />
      {footer}
    </ScrollBody>
  );
}
