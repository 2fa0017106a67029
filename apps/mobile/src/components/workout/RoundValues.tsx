import type { Log, Routine } from '@tracker/core/formats/schemas';
import { percentOfTarget, rowKey } from '@tracker/core/live/roundValues';
import { exercisesOf } from '@tracker/core/plan/routine';
import { Text } from '@tracker/ui';
import { View } from 'react-native';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords } from '@/i18n/words';

type RoundValuesProps = {
  routine: Routine;
  participantId: string;
  values: Log['values'];
  firstRound?: number;
  lastRound: number;
};

/** One person's value against the target, for each exercise across the rounds. */
export function RoundValues({
  routine,
  participantId,
  values,
  firstRound = 1,
  lastRound,
}: RoundValuesProps) {
  const { t, number, target } = useWords();
  return exercisesOf(routine).map((exercise, column) => (
    <View key={exercise.id} className="gap-1">
      <Text variant="label">
        {dotted(
          exercise.name,
          exercise.target && `${t('workout.target')} ${target(exercise.target)}`,
        )}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {Array.from({ length: lastRound - firstRound + 1 }, (_, index) => {
          const round = firstRound + index;
          const value = values[rowKey({ round, participantId })]?.[column] ?? undefined;
          const percent = value === undefined ? undefined : percentOfTarget(value, exercise);
          return (
            <View key={round} className="min-w-18 items-center rounded-tile bg-shade px-2 py-1">
              <Text variant="caption" tone="ink-faint" tabular>
                {dotted(
                  t('workout.roundShort', { round }),
                  percent !== undefined && `${percent} %`,
                )}
              </Text>
              <Text variant="heading" tabular testID="round-value">
                {value === undefined ? DASH : number(value)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  ));
}
