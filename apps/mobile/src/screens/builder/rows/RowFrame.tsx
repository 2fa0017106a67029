import { useReorderableDrag } from 'react-native-reorderable-list';
import { duplicateRow, isFull } from '@tracker/core/draft/edits';
import { isExerciseRow, isFieldOfRow, rowsShown } from '@tracker/core/draft/rows';
import { isBlank } from '@tracker/core/input/text';
import { Button, Icon, Text, Touchable } from '@tracker/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { newId } from '@/device/ids';
import { dotted } from '@/i18n/planWords';
import { DASH, useWords } from '@/i18n/words';
import { problemsOf } from '../draftStore';
import { moveShownRow } from '../rowActions';
import { useRow, type RowPlace } from '../RowInput';

export type RowProps = RowPlace & { index: number };

export function useIsOpen(place: RowPlace): boolean {
  const isUnnamed = useRow(place, row => isExerciseRow(row) && isBlank(row.name));
  const isChosen = useStore(
    place.store,
    state =>
      state.openId === place.rowId ||
      Object.keys(problemsOf(state) ?? {}).some(field => isFieldOfRow({ id: place.rowId }, field)),
  );
  return isChosen || isUnnamed === true;
}

const TOOL = { size: 'small', look: 'soft', className: 'grow basis-2/5' } as const;

function Tools({ store, rowId, index }: RowProps) {
  const { t } = useWords();
  const draft = useStore(store, state => state.draft);
  const { rows } = draft;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Button
        {...TOOL}
        icon="up"
        label={t('builder.moveUp')}
        disabled={index === 0}
        onPress={() => moveShownRow(store, index, index - 1)}
      />
      <Button
        {...TOOL}
        icon="down"
        label={t('builder.moveDown')}
        disabled={index === rowsShown(draft).length - 1}
        onPress={() => moveShownRow(store, index, index + 1)}
      />
      <Button
        {...TOOL}
        icon="copy"
        label={t('builder.duplicate')}
        disabled={isFull(rows)}
        onPress={() => store.edit({ rows: duplicateRow(rows, rowId, newId) })}
      />
      <Button
        {...TOOL}
        icon="trash"
        label={t('builder.remove')}
        onPress={() => store.edit({ rows: rows.filter(row => row.id !== rowId) })}
      />
    </View>
  );
}

function Grip() {
  const startDrag = useReorderableDrag();
  // Hidden from keyboards and screen readers, for which the row's tools do the same.
  return (
    <View className="web:touch-none">
      <Touchable
        aria-hidden
        tabIndex={-1}
        testID="exercise-grip"
        onPressIn={startDrag}
        className="size-11 items-center justify-center"
      >
        <Icon name="grip" colour="ink-faint" size={18} />
      </Touchable>
    </View>
  );
}

/** A folded row's line, which opens it. */
export function Folded({
  store,
  rowId,
  index,
  text,
  className = '',
}: RowProps & { text: string | undefined; className?: string }) {
  const { t } = useWords();
  return (
    <Touchable
      role="button"
      aria-label={dotted(text, t('builder.open', { number: index + 1 }))}
      testID="row-line"
      onPress={() => store.open(rowId)}
      className={`min-h-11 min-w-11 justify-center px-2.5 active:opacity-60 ${className}`}
    >
      <Text variant="label" tone="ink-soft" numberOfLines={2}>
        {text || DASH}
      </Text>
    </Touchable>
  );
}

type RowFrameProps = RowProps & {
  isOpen: boolean;
  isHeader?: boolean;
  /** Beside the grip, also when it is folded. */
  line: ReactNode;
  /** Above the tools, on request. */
  extras?: ReactNode;
  children?: ReactNode;
};

export function RowFrame({ isOpen, isHeader, line, extras, children, ...row }: RowFrameProps) {
  const { t } = useWords();
  const [showsTools, setShowsTools] = useState(false);
  const look = !isHeader ? 'bg-card' : isOpen ? 'border-2 border-charcoal bg-card' : 'bg-recessed';
  return (
    <View className={`${PAGE_CLASS} px-5 pb-1.5 ${isHeader ? 'pt-2' : ''}`} testID="builder-row">
      <View className={`rounded-input ${look} ${isOpen ? 'py-1.5' : ''}`}>
        <View className="flex-row items-start">
          <Grip />
          {line}
          {isOpen && (
            <Button
              size="icon"
              look="plain"
              icon={showsTools ? 'collapse' : 'more'}
              label={t('builder.toolsOf', { number: row.index + 1 })}
              aria-expanded={showsTools}
              testID="exercise-tools"
              onPress={() => setShowsTools(!showsTools)}
            />
          )}
        </View>
        {isOpen && (
          <View className="gap-2 px-2.5 py-1">
            {children}
            {showsTools && extras}
            {showsTools && <Tools {...row} />}
          </View>
        )}
      </View>
    </View>
  );
}
