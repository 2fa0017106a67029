import type { Item, Person } from '@tracker/core/formats/schemas';
import { readingsIn, rowKey, type ValueCell } from '@tracker/core/live/roundValues';
import { shortNames } from '@tracker/core/plan/shortNames';
import { FieldError, Input, Text } from '@tracker/ui';
import { View } from 'react-native';
import { FieldRow } from '@/components/form/FieldRow';
import type { Inputs } from '@/hooks/useInputs';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords } from '@/i18n/words';
import { useShown } from '../useShown';
import { useValueField, type ValueFieldProps } from './useValueField';

/** An exercise and its place in the routine. */
export type Column = { exercise: Item; column: number };

type GridProps = {
  round: number;
  participants: readonly Person[];
  columns: readonly Column[];
  inputs: Inputs;
};

/** With more, a name takes a line of its own. */
const MOST_BESIDE_NAME = 3;
const NAME_LETTERS = 10;
const HEAD_LETTER_WIDTH = 6.4;
const LEAST_HEAD_LETTERS = 7;
const NAME_CLASS = 'w-[30%]';

function ValueRow({ exercise, ...field }: ValueFieldProps & { exercise: Item }) {
  const { t, target } = useWords();
  const { lastRound, error, input } = useValueField(field);
  return (
    <FieldRow
      title={exercise.name}
      detail={dotted(
        exercise.target && target(exercise.target),
        lastRound && t('live.lastRound', { value: lastRound }),
      )}
      error={error}
      {...input}
    />
  );
}

function GridCell({ label, ...field }: ValueFieldProps & { label: string }) {
  const { lastRound, error, input } = useValueField(field);
  return (
    <View className="flex-1">
      <Input isNarrow label={label} isInvalid={error !== undefined} {...input} />
      {field.cell.round > 1 && (
        <Text
          variant="small"
          tone="ink-faint"
          tabular
          numberOfLines={1}
          testID="last-round-value"
          className="text-center"
        >
          {lastRound ?? DASH}
        </Text>
      )}
    </View>
  );
}

function RowProblem({ row }: { row: Omit<ValueCell, 'column'> }) {
  const { problem } = useWords();
  const found = useShown(
    ({ session: { routine, typed } }) => readingsIn(routine)(typed[rowKey(row)] ?? []).problem,
  );
  return <FieldError>{problem(found)}</FieldError>;
}

/** Stays above a group's rows as they scroll. */
export function GridHead({ columns, width }: Pick<GridProps, 'columns'> & { width: number }) {
  const { target } = useWords();
  const cellWidth = width / (columns.length + (columns.length <= MOST_BESIDE_NAME ? 1.3 : 0));
  const names = shortNames(
    columns.map(({ exercise }) => exercise.name),
    Math.max(LEAST_HEAD_LETTERS, Math.floor(cellWidth / HEAD_LETTER_WIDTH)),
  );
  return (
    <View className="flex-row items-end gap-0.5">
      {columns.length <= MOST_BESIDE_NAME && <View className={NAME_CLASS} />}
      {columns.map(({ exercise }, index) => (
        <View key={exercise.id} className="flex-1">
          <Text variant="small" numberOfLines={1} className="text-center">
            {names[index]}
          </Text>
          {exercise.target && (
            <Text variant="small" tone="ink-faint" numberOfLines={1} className="text-center">
              {target(exercise.target)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** For one person a row for each exercise; for a group a row for each person. */
export function ValueGrid({ round, participants, columns, inputs }: GridProps) {
  const { person } = useWords();
  const cellAt = (index: number): ValueCell | undefined => {
    const [participant, place] = [
      participants[Math.floor(index / columns.length)],
      columns[index % columns.length],
    ];
    return participant && place && { round, participantId: participant.id, column: place.column };
  };
  const isBeside = columns.length <= MOST_BESIDE_NAME;
  const shortened = shortNames(participants.map(person), NAME_LETTERS);
  return participants.map((participant, row) => {
    const participantId = participant.id;
    const name = person(participant);
    const fields = columns.map(({ exercise, column }, index) => {
      const field = {
        cell: { round, participantId, column },
        nextCell: cellAt(row * columns.length + index + 1),
        inputs,
      };
      return participants.length > 1 ? (
        <GridCell key={exercise.id} label={dotted(name, exercise.name)} {...field} />
      ) : (
        <ValueRow key={exercise.id} exercise={exercise} {...field} />
      );
    });
    if (participants.length === 1) return fields;
    return (
      <View key={participantId} className="gap-0.5">
        <View className={isBeside ? 'flex-row gap-0.5' : 'gap-0.5'}>
          <Text
            variant="label"
            role="heading"
            className={isBeside ? `${NAME_CLASS} pr-1 pt-3` : ''}
          >
            {isBeside ? shortened[row] : name}
          </Text>
          <View className={`flex-row gap-0.5 ${isBeside ? 'flex-1' : ''}`}>{fields}</View>
        </View>
        <RowProblem row={{ round, participantId }} />
      </View>
    );
  });
}
