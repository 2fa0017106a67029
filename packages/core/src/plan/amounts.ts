import type { Item, Load, Target, Unit } from '../formats/schemas';

const METERS_IN: Partial<Record<Unit, number>> = { meters: 1, km: 1000, miles: 1609.344 };
const KG_IN_POUND = 0.45359237;

export const toHundredths = (value: number) => Math.round(value * 100) / 100;

/** 0 unless it is a distance. */
export const metersOf = (target: Target | undefined) =>
  target ? toHundredths(target.value * (METERS_IN[target.unit] ?? 0)) : 0;

/** Of one of its weights. */
export const kilogramsOf = ({ value, unit }: Load) =>
  toHundredths(unit === 'lb' ? value * KG_IN_POUND : value);

/** Equal for equal amounts, in whatever unit they were given. */
export const amountsOf = ({ target, load, maxUnit }: Pick<Item, 'target' | 'load' | 'maxUnit'>) => [
  metersOf(target) || [target?.value, target?.unit],
  load && [kilogramsOf(load), load.count],
  maxUnit,
];
