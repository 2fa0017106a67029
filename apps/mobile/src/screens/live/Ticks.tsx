import type { Routine } from '@tracker/core/formats/schemas';
import { isExercise } from '@tracker/core/live/spans';
import { plannedCount } from '@tracker/core/plan/steps';
import { View } from 'react-native';
import { useShown } from './useShown';

/** More would be too thin to tell apart, and merge into one bar. */
const MOST_TICKS = 24;

const Tick = ({ colour }: { colour: string }) => (
  <View className={`h-1.5 flex-1 rounded-full ${colour}`} />
);

export function Ticks({ routine }: { routine: Routine }) {
  const count = plannedCount(routine);
  const isWorking = useShown(({ open }) => isExercise(open));
  const done = useShown(
    ({ open }) => open.step.position - (isExercise(open) || open.kind === 'preStart' ? 1 : 0),
  );
  if (count > MOST_TICKS) {
    return (
      <View className="h-1.5 rounded-full bg-charcoal-raised">
        <View
          className="h-1.5 rounded-full bg-chalk"
          style={{ width: `${(done / count) * 100}%` }}
        />
      </View>
    );
  }
  const colourOf = (index: number) =>
    index < done
      ? 'bg-chalk'
      : index === done && isWorking
        ? 'bg-flame-bright'
        : 'bg-charcoal-raised';
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: count }, (_, index) => (
        <Tick key={index} colour={colourOf(index)} />
      ))}
    </View>
  );
}
