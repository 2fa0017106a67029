import {
  readRoundValue,
  rowKey,
  typedIn,
  withTyped,
  type ValueCell,
} from '@tracker/core/live/roundValues';
import { useState } from 'react';
import type { Inputs } from '@/hooks/useInputs';
import { DASH, useWords } from '@/i18n/words';
import { typeRoundValues } from '@/services/liveRunner';
import { useLive } from '@/stores/live';

export const inputName = (cell: ValueCell) => `${rowKey(cell)}/${cell.column}`;

export function storedText(cell: ValueCell): string {
  const { live } = useLive.getState();
  return live ? typedIn(live.session, cell) : '';
}

export type ValueFieldProps = { cell: ValueCell; nextCell: ValueCell | undefined; inputs: Inputs };

/** A field that holds its own text, so that a keystroke renders one field however large the class. */
export function useValueField({ cell, nextCell, inputs }: ValueFieldProps) {
  const { number, problem } = useWords();
  const [routine] = useState(() => useLive.getState().live?.session.routine);
  const read = (typed: string) => routine && readRoundValue(typed, routine, cell.column);
  const [text, setText] = useState(() => storedText(cell));
  const [before] = useState(() => read(storedText({ ...cell, round: cell.round - 1 }))?.value);
  return {
    lastRound: before === undefined ? undefined : number(before),
    error: problem(read(text)?.problem),
    input: {
      ref: inputs.register(inputName(cell)),
      placeholder: DASH,
      testID: 'round-input',
      inputMode: 'decimal',
      enterKeyHint: nextCell ? 'next' : 'done',
      submitBehavior: nextCell ? 'submit' : 'blurAndSubmit',
      blurOnSubmit: !nextCell,
      selectTextOnFocus: true,
      value: text,
      onChangeText(typed: string) {
        setText(typed);
        typeRoundValues(session => withTyped(session, cell, typed));
      },
      onSubmitEditing: () => inputs.focus(nextCell && inputName(nextCell)),
    } as const,
  };
}
