import { SCALING_PRESETS } from '@tracker/core/draft/presets';
import type { Scaling } from '@tracker/core/formats/schemas';
import { LIMITS } from '@tracker/core/limits';
import { scalingKey } from '@tracker/core/plan/race';
import { Choice, StepSlider } from '@tracker/ui';
import { useWords } from '@/i18n/words';

type OnChange = (change: (current: Scaling) => Partial<Scaling>) => void;

function PercentSlider({
  kind,
  value,
  onChange,
}: {
  kind: 'station' | 'run';
  value: number;
  onChange: OnChange;
}) {
  const { t } = useWords();
  const field = `${kind}Pct` as const;
  const name = t(`workout.${kind}s`);
  return (
    <StepSlider
      labels={{
        name,
        value: `${value} %`,
        less: t('race.less', { name }),
        more: t('race.more', { name }),
      }}
      range={LIMITS.percent}
      value={value}
      onChange={update => onChange(current => ({ [field]: update(current[field]) }))}
      testID={`${kind}-pct`}
    />
  );
}

function Shortcuts({ chosen, onChange }: { chosen: string | undefined; onChange: OnChange }) {
  const { t } = useWords();
  function choose(name: string) {
    const shortcut = SCALING_PRESETS.find(other => other.name === name);
    if (shortcut) onChange(() => ({ stationPct: shortcut.stationPct, runPct: shortcut.runPct }));
  }
  return (
    <Choice
      label={t('race.shortcuts')}
      options={SCALING_PRESETS.map(({ name }) => ({ value: name, label: t(`race.${name}`) }))}
      value={chosen}
      onChange={choose}
    />
  );
}

export function ScalingFields({ stationPct, runPct, onChange }: Scaling & { onChange: OnChange }) {
  const key = scalingKey({ stationPct, runPct });
  return (
    <>
      <PercentSlider kind="station" value={stationPct} onChange={onChange} />
      <PercentSlider kind="run" value={runPct} onChange={onChange} />
      <Shortcuts
        chosen={SCALING_PRESETS.find(shortcut => scalingKey(shortcut) === key)?.name}
        onChange={onChange}
      />
    </>
  );
}
