import type { Draft, DraftRow } from '../formats/draftSchemas';
import type { Division } from '../formats/schemas';
import { isBlank } from '../input/text';
import { standardOf } from '../plan/race';
import { rowsShown, rowsThatCount } from './rows';

export const SCALING_PRESETS = [
  { name: 'full', stationPct: 100, runPct: 100 },
  { name: 'threeQuarters', stationPct: 75, runPct: 75 },
  { name: 'half', stationPct: 50, runPct: 50 },
  { name: 'halfRuns', stationPct: 100, runPct: 50 },
  { name: 'runsOnly', stationPct: 0, runPct: 100 },
  { name: 'stationsOnly', stationPct: 100, runPct: 0 },
] as const;

const standardLoad = (row: DraftRow, division: Division | undefined) =>
  String((division && standardOf(row)?.loads?.[division]) ?? '');

const standardBase = (row: DraftRow) => String(standardOf(row)?.target.value ?? row.target);

/** What a race's loads are called. */
export function loadsNameOf({ rows, division }: Draft): Division | 'noLoads' | 'ownLoads' {
  if (rows.every(row => isBlank(row.load))) return 'noLoads';
  return division && rows.every(row => row.load.trim() === standardLoad(row, division))
    ? division
    : 'ownLoads';
}

export function followsDivision(draft: Draft): boolean {
  const name = loadsNameOf(draft);
  return name === 'noLoads' ? draft.awaitsLoads === true : name !== 'ownLoads';
}

export function withDivisionLoads({ rows, division }: Draft, isOn: boolean): Partial<Draft> {
  return {
    awaitsLoads: isOn,
    rows: rows.map(row => ({ ...row, load: standardLoad(row, isOn ? division : undefined) })),
  };
}

/** Loads of the user's own stay, and so does racing without any. Doubles have no loads of their own. */
export function withDivisionChosen(draft: Draft, division: Division): Partial<Draft> {
  return {
    division,
    ...(followsDivision(draft) &&
      division !== 'doubles' &&
      withDivisionLoads({ ...draft, division }, true)),
  };
}

export function hasOwnBases(rows: readonly DraftRow[]): boolean {
  return rows.some(row => row.target.trim() !== standardBase(row));
}

export function withStandardBases(rows: readonly DraftRow[]): DraftRow[] {
  return rows.map(row => ({ ...row, target: standardBase(row) }));
}

export const TIMING_PRESETS = {
  tabata: { work: 20, rest: 10, rounds: 8, isEmom: undefined },
  emom: { work: 60, rest: 0, rounds: 10, isEmom: true },
} as const;

export type TimingPreset = keyof typeof TIMING_PRESETS | 'ownTiming';

/** An EMOM stays one with other times, such as every 90 seconds. */
export function timingPresetOf(draft: Draft): TimingPreset {
  const rows = rowsShown(draft);
  if (draft.isEmom) return 'emom';
  const { work, rest } = TIMING_PRESETS.tabata;
  const isTabata = rows.every(row => Number(row.work) === work && Number(row.rest) === rest);
  return isTabata && rows.length > 0 ? 'tabata' : 'ownTiming';
}

/** Several exercises share the preset's rounds, so that the workout keeps about its usual length. */
export const presetRounds = (draft: Draft, preset: TimingPreset): Partial<Draft> =>
  preset === 'ownTiming'
    ? {}
    : {
        rounds: String(
          Math.ceil(TIMING_PRESETS[preset].rounds / (rowsThatCount(draft).length || 1)),
        ),
      };

export function withTimingPreset(draft: Draft, preset: TimingPreset): Partial<Draft> {
  if (preset === 'ownTiming') return { isEmom: undefined };
  const { work, rest, isEmom } = TIMING_PRESETS[preset];
  const rows = draft.rows.map(row => ({ ...row, work: String(work), rest: String(rest) }));
  return { isEmom, rows, ...presetRounds({ ...draft, rows }, preset) };
}
