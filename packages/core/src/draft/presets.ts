import type { Draft, DraftRow } from '../formats/draftSchemas';
import { DIVISIONS } from '../formats/schemas';
import { standardOf } from '../plan/race';

export const SCALING_PRESETS = [
  { name: 'full', stationPct: 100, runPct: 100 },
  { name: 'threeQuarters', stationPct: 75, runPct: 75 },
  { name: 'half', stationPct: 50, runPct: 50 },
  { name: 'halfRuns', stationPct: 100, runPct: 50 },
  { name: 'runsOnly', stationPct: 0, runPct: 100 },
  { name: 'stationsOnly', stationPct: 100, runPct: 0 },
] as const;

export const LOAD_PRESETS = ['noLoads', ...DIVISIONS] as const;

type LoadPreset = (typeof LOAD_PRESETS)[number];

const presetLoad = (row: DraftRow, preset: LoadPreset) =>
  preset === 'noLoads' ? '' : String(standardOf(row)?.loads?.[preset] ?? '');

const standardBase = (row: DraftRow) => String(standardOf(row)?.target.value ?? row.target);

/** Undefined for loads of the user's own. */
export function loadPresetOf({ rows, division }: Draft): LoadPreset | undefined {
  return ([division ?? 'noLoads', ...LOAD_PRESETS] as const).find(preset =>
    rows.every(row => row.load.trim() === presetLoad(row, preset)),
  );
}

export function withLoadPreset(rows: readonly DraftRow[], preset: LoadPreset): Partial<Draft> {
  return {
    division: preset === 'noLoads' ? undefined : preset,
    rows: rows.map(row => ({ ...row, load: presetLoad(row, preset) })),
  };
}

export function hasOwnBases(rows: readonly DraftRow[]): boolean {
  return rows.some(row => row.target.trim() !== standardBase(row));
}

export function withStandardBases(rows: readonly DraftRow[]): DraftRow[] {
  return rows.map(row => ({ ...row, target: standardBase(row) }));
}
