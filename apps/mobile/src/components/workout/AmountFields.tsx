import { inPages } from '@tracker/core/collections';
import type { Person, Routine } from '@tracker/core/formats/schemas';
import { readRoundValue, type ValueCell } from '@tracker/core/live/roundValues';
import type { Report } from '@tracker/core/plan/reports';
import { useState } from 'react';
import { FieldRow } from '@/components/form/FieldRow';
import { PageTurner } from '@/components/layout/PageTurner';
import { dotted } from '@/i18n/planWords';
import { useWords } from '@/i18n/words';

const FIELDS_PER_PAGE = 48;

type Amounts = {
  routine: Routine;
  /** Its text until something is typed. */
  textOf: (cell: ValueCell) => string;
  onType: (cell: ValueCell, text: string) => void;
};

type AmountFieldProps = Amounts & { report: Report; person: Person; isInGroup: boolean };

/** It holds its own text, so that a keystroke renders one field. */
function AmountField({ routine, report, person, isInGroup, textOf, onType }: AmountFieldProps) {
  const words = useWords();
  const { kind, step, round, column } = report;
  const cell = { round, column, participantId: person.id };
  const [text, setText] = useState(() => textOf(cell));
  return (
    <FieldRow
      title={dotted(isInGroup && words.person(person), words.reportLabel(report))}
      detail={
        kind === 'max'
          ? words.stepDemand(step)
          : routine.blocks.length > 1
            ? words.blockLine(step.block)
            : undefined
      }
      inputMode="decimal"
      testID={kind === 'rounds' ? 'rounds-input' : 'round-input'}
      value={text}
      error={words.problem(readRoundValue(text, routine, column).problem)}
      onChangeText={typed => {
        setText(typed);
        onType(cell, typed);
      }}
    />
  );
}

type AmountFieldsProps = Amounts & {
  entries: readonly Pick<AmountFieldProps, 'report' | 'person'>[];
};

export function AmountFields({ entries, ...amounts }: AmountFieldsProps) {
  const pages = inPages(entries, FIELDS_PER_PAGE);
  const [page, setPage] = useState(0);
  const isInGroup = entries.some(({ person }) => person.id !== entries[0]?.person.id);
  return (
    <>
      {pages[page]?.map(entry => (
        <AmountField
          key={`${entry.report.round} ${entry.report.column} ${entry.person.id}`}
          isInGroup={isInGroup}
          {...entry}
          {...amounts}
        />
      ))}
      {pages.length > 1 && (
        <PageTurner page={page} count={pages.length} onChange={setPage} testID="amounts-page" />
      )}
    </>
  );
}
