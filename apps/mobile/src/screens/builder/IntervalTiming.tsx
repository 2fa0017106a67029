import { formatMs, plannedMs, readDraft, timingPresetOf } from '@tracker/core';
import { Choice, Text, ValueRow } from '@tracker/ui';
import { useStore } from 'zustand';
import { useWords, DASH } from '@/i18n/words';
import type { DraftStore } from './draftStore';

const PRESETS = ['ownTiming', 'tabata', 'emom'] as const;

/** The presets, and how long the workout will take. */
export function IntervalTiming({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const preset = useStore(store, ({ draft }) => timingPresetOf(draft));
  const length = useStore(store, ({ draft }) => {
    const { preview, problems = {} } = readDraft(draft);
    const isKnown =
      !problems.rounds &&
      preview.exercises.every(({ workSec, restSec }) => workSec && restSec !== undefined);
    return isKnown ? formatMs(plannedMs(preview)) : DASH;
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
