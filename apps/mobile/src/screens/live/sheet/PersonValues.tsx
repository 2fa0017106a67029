import {
  readRoundValue,
  rowKey,
  typedIn,
  withTyped,
  type Exercise,
  type Participant,
  type ValueCell,
} from '@tracker/core';
import { Field, Text } from '@tracker/ui';
import { useState } from 'react';
import { View } from 'react-native';
import type { Inputs } from '@/hooks/useInputs';
import { DASH, dotted, useWords } from '@/i18n/words';
import { typeRoundValues } from '@/services/liveRunner';
import { useLive } from '@/stores/live';

export const inputName = (cell: ValueCell) => `${rowKey(cell)}/${cell.column}`;

function storedText(cell: ValueCell): string {
  const { live } = useLive.getState();
  return live ? typedIn(live.session, cell) : '';
}

type ValueFieldProps = {
  cell: ValueCell;
  nextCell: ValueCell | undefined;
  person: string;
  exercise: Exercise;
  inputs: Inputs;
};

/** Holds its own text, so that a keystroke renders one field however large the class. */
function ValueField({ cell, nextCell, person, exercise, inputs }: ValueFieldProps) {
  const { target, problem } = useWords();
  const [text, setText] = useState(() => storedText(cell));
  const caption = dotted(exercise.name, exercise.target && target(exercise.target));
  return (
    <Field
      ref={inputs.register(inputName(cell))}
      className="grow basis-2/5 justify-end"
      label={dotted(person, caption)}
      caption={caption}
      placeholder={DASH}
      testID="round-input"
      inputMode="decimal"
      enterKeyHint={nextCell ? 'next' : 'done'}
      submitBehavior={nextCell ? 'submit' : 'blurAndSubmit'}
      blurOnSubmit={!nextCell}
      selectTextOnFocus
      value={text}
      error={problem(readRoundValue(text).problem)}
      onChangeText={typed => {
        setText(typed);
        typeRoundValues(session => withTyped(session, cell, typed));
      }}
      onSubmitEditing={() => inputs.focus(nextCell && inputName(nextCell))}
    />
  );
}

type PersonValuesProps = {
  round: number;
  participant: Participant;
  /** Whose first field follows this person's last. */
  next: Participant | undefined;
  exercises: readonly Exercise[];
  inputs: Inputs;
};

export function PersonValues({ round, participant, next, exercises, inputs }: PersonValuesProps) {
  const name = useWords().person(participant);
  const cellOf = ({ id }: Participant, column: number) => ({ round, participantId: id, column });
  return (
    <View className="gap-1">
      <Text variant="heading" role="heading">
        {name}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {exercises.map((exercise, column) => (
          <ValueField
            key={exercise.id}
            cell={cellOf(participant, column)}
            nextCell={
              column + 1 < exercises.length
                ? cellOf(participant, column + 1)
                : next && cellOf(next, 0)
            }
            person={name}
            exercise={exercise}
            inputs={inputs}
          />
        ))}
      </View>
    </View>
  );
}
