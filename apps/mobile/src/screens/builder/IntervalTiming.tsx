import { fieldOf, readDraft } from '@tracker/core/draft/draft';
import { timingPresetOf } from '@tracker/core/draft/presets';
import { fixedLengthMs } from '@tracker/core/plan/routine';
import { Choice, Text, ValueRow } from '@tracker/ui';
import { useStore } from 'zustand';
import { DASH, timeOrDash, useWords } from '@/i18n/words';
import type { DraftStore } from './draftStore';

const PRESETS = ['ownTiming', 'tabata', 'emom'] as const;

/** The presets, and how long the workout will take. */
export function IntervalTiming({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const preset = useStore(store, ({ draft }) => timingPresetOf(draft));
  const length = useStore(store, ({ draft }) => {
    const { preview, problems = {} } = readDraft(draft);
    const timings = draft.rows.flatMap(row => [fieldOf(row, 'work'), fieldOf(row, 'rest')]);
    return ['rounds', ...timings].some(field => field in problems)
      ? DASH
      : timeOrDash(fixedLengthMs(preview));
  });
  return (
    <>
      <Choice
        layout="track"
        label={t('builder.timing')}
        options={PRESETS.map(value => ({
          value,
          label: t(`builder.${value}`),
          testID: `preset-${value}`,
        }))}
        value={preset}
        onChange={store.chooseTiming}
      />
      {preset === 'emom' && (
        <Text variant="caption" tone="ink-faint">
          {t('builder.emomHint')}
        </Text>
      )}
      <ValueRow label={t('builder.length')} value={length} testID="interval-length" />
    </>
  );
}
