import { readDraft } from '@tracker/core/draft/draft';
import { timingPresetOf } from '@tracker/core/draft/presets';
import { fieldOf } from '@tracker/core/draft/rows';
import { fixedLengthMs } from '@tracker/core/plan/length';
import { Choice, Disclosure, Text, Toggle, ValueRow } from '@tracker/ui';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { dotted } from '@/i18n/planWords';
import { DASH, timeOrDash, useWords } from '@/i18n/words';
import { DraftInput } from './DraftInput';
import { problemsOf, type DraftStore } from './draftStore';
import { tidyDuration } from './RowInput';

const PRESETS = ['ownTiming', 'tabata', 'emom'] as const;

export function IntervalSets({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const rotates = useStore(store, ({ draft }) => draft.rotates === true);
  const hasProblem = useStore(store, state =>
    ['sets', 'setRest'].some(field => problemsOf(state)?.[field]),
  );
  const tidyRest = () =>
    store.edit({ setRest: tidyDuration(store.getState().draft.setRest ?? '') });
  return (
    <Disclosure
      icon="circuit"
      title={dotted(t('builder.sets'), t('builder.rotates'))}
      mustOpen={hasProblem}
      testID="interval-sets"
    >
      <View className="flex-row items-start gap-2">
        <DraftInput
          store={store}
          field="sets"
          placeholder="1"
          inputMode="numeric"
          className="flex-1"
          testID="sets"
        />
        <DraftInput
          store={store}
          field="setRest"
          placeholder="m:ss"
          inputMode="numeric"
          className="flex-3"
          testID="set-rest"
          onBlur={tidyRest}
        />
      </View>
      <Toggle
        label={t('builder.rotates')}
        caption={t('builder.rotatesHint')}
        isOn={rotates}
        onChange={isOn => store.edit({ rotates: isOn })}
        testID="rotates"
      />
    </Disclosure>
  );
}

/** The presets, and how long the workout will take. */
export function IntervalTiming({ store }: { store: DraftStore }) {
  const { t } = useWords();
  const preset = useStore(store, ({ draft }) => timingPresetOf(draft));
  const length = useStore(store, ({ draft }) => {
    const { preview, problems = {} } = readDraft(draft);
    const timings = draft.rows.flatMap(row => [fieldOf(row, 'work'), fieldOf(row, 'rest')]);
    return ['rounds', 'rows', 'sets', 'setRest', ...timings].some(field => field in problems)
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
