import { inPages } from '@tracker/core/collections';
import { withTargetsFilledIn } from '@tracker/core/live/roundValues';
import { exercisesOf } from '@tracker/core/plan/routine';
import { Button, Pager, Text } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageTurner } from '@/components/layout/PageTurner';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { UnsavedNotice } from '@/components/layout/UnsavedNotice';
import { KeyboardScrollView } from '@/device/keyboard';
import { useInputs } from '@/hooks/useInputs';
import { useWords } from '@/i18n/words';
import { typeRoundValues } from '@/services/liveRunner';
import { WIDEST_PAGE } from '../layout';
import { usePeople, useShown } from '../useShown';
import { checkValues, refusedCell } from './refusedValue';
import { inputName } from './useValueField';
import { GridHead, ValueGrid } from './ValueGrid';

const GUTTERS = 40;
const LEAST_CELL_WIDTH = 46.5;
const MOST_COLUMNS = 8;

type SheetAction = { label: string; onPress: () => void };

export type SheetContentProps = {
  /** The round that it opens at. Earlier ones can be turned back to. */
  lastRound: number;
  /** Waits until every value can be read. */
  done: SheetAction;
  back?: SheetAction;
};

export function SheetContent({ lastRound, done, back }: SheetContentProps) {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const inputs = useInputs();
  const exercises = useShown(({ session }) => exercisesOf(session.routine));
  const participants = usePeople();
  const width = Math.min(useWindowDimensions().width, WIDEST_PAGE) - GUTTERS;
  const isGroup = participants.length > 1;
  const pages = inPages(
    exercises.map((exercise, column) => ({ exercise, column })),
    isGroup ? Math.min(MOST_COLUMNS, width / LEAST_CELL_WIDTH) : exercises.length,
  );
  const [round, setRound] = useState(lastRound);
  const [page, setPage] = useState(0);
  // The fields hold their own text, so after "Fill in targets" they start afresh under a new key.
  const [fills, setFills] = useState(0);
  const shown = pages[page] ?? [];

  useEffect(
    () =>
      refusedCell.subscribe(cell => {
        if (!cell) return;
        setRound(cell.round);
        setPage(pages.findIndex(columns => columns.some(({ column }) => column === cell.column)));
        inputs.focus(inputName(cell));
      }),
    [pages, inputs],
  );

  function fillTargets() {
    typeRoundValues(session => withTargetsFilledIn(session, round));
    setFills(fills + 1);
  }

  function close() {
    if (!checkValues()) return;
    Keyboard.dismiss();
    done.onPress();
  }

  return (
    <>
      <View className={`${PAGE_CLASS} gap-2 px-5 pb-2 pt-3`}>
        <Pager
          labels={{
            current: t('live.sheetTitle', { round }),
            previous: t('live.earlierRound'),
            next: t('live.laterRound'),
          }}
          page={round - 1}
          count={lastRound}
          onChange={index => setRound(index + 1)}
          testID="sheet-round"
        />
        <View className="flex-row gap-2">
          <Button
            look="soft"
            className="flex-1"
            label={t('live.fillTargets')}
            testID="sheet-fill"
            disabled={!exercises.some(({ target }) => target)}
            onPress={fillTargets}
          />
          <Button className="flex-1" testID="sheet-done" {...done} onPress={close} />
        </View>
        <UnsavedNotice />
        {pages.length > 1 && (
          <PageTurner page={page} count={pages.length} onChange={setPage} testID="sheet-page" />
        )}
        {isGroup && <GridHead columns={shown} width={width} />}
      </View>
      <KeyboardScrollView keyboardShouldPersistTaps="handled">
        <View className={`${PAGE_CLASS} gap-2 px-5`} style={{ paddingBottom: bottom + 24 }}>
          <ValueGrid
            key={`${round}/${fills}`}
            round={round}
            participants={participants}
            columns={shown}
            inputs={inputs}
          />
          {isGroup && round > 1 && (
            <Text variant="caption" tone="ink-faint">
              {t('live.lastRoundHint')}
            </Text>
          )}
          {back && <Button size="small" look="plain" icon="undo" testID="sheet-undo" {...back} />}
        </View>
      </KeyboardScrollView>
    </>
  );
}
