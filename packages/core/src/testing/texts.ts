import { readDraft } from '../draft/draft';
import { formatSeconds } from '../seconds';
import { readText } from '../text/readText';

export function read(text, options = {}) {
  const { value } = readText(text, { language: 'en', defaultName: () => 'Untitled', ...options });
  const { preview: routine, problems } = readDraft(value.draft);
  return { ...value, routine, problems };
}

function itemText({ name, kind, target, ladder, maxUnit, durationSec, load, note }) {
  const amount = target && `${(ladder ?? [target.value]).join('-')} ${target.unit}`;
  const parts = [
    kind === 'rest' ? 'rest' : kind === 'run' ? `>${name}` : name,
    amount,
    maxUnit && `max ${maxUnit}`,
    durationSec && `for ${formatSeconds(durationSec)}`,
    load && `with ${load.count ? `${load.count}x` : ''}${load.value} ${load.unit}`,
    note && `(${note})`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Each block as its settings in brackets and then its items. A run is marked `>`. */
export const blocksAsText = ({ blocks }) =>
  blocks.map(({ items, rounds, ...settings }) => {
    const said = Object.entries(settings).filter(([, value]) => value);
    const rules = said.map(([key, value]) => (value === true ? key : `${key} ${value}`));
    return `[${[`${rounds}x`, ...rules.sort()].join(', ')}] ${items.map(itemText).join('; ')}`;
  });
