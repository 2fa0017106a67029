import type { Block, Item, Load, Routine, Target, Unit } from '@tracker/core/formats/schemas';
import { loadOf } from '@tracker/core/plan/race';
import type { Report } from '@tracker/core/plan/reports';
import type { RoundStep } from '@tracker/core/plan/round';
import { countedBlocks, hasRounds, isByMinutes } from '@tracker/core/plan/routine';
import type { Step } from '@tracker/core/plan/steps';
import { formatSeconds } from '@tracker/core/seconds';
import type { TFunction } from 'i18next';

/** Joins the parts that are present. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** How amounts, steps and blocks are written. */
export function createPlanWords(t: TFunction) {
  const number = (value: number) => String(value).replace('.', t('language.decimal'));

  function amounts(values: readonly number[], unit: Unit | Load['unit']): string {
    return unit === 'seconds' && values.some(value => value >= 60)
      ? values.map(value => formatSeconds(Math.ceil(value))).join('-')
      : `${values.map(number).join('-')} ${t(`workout.${unit}`)}`;
  }

  const target = ({ value, unit }: Target | Load) => amounts([value], unit);
  const exerciseName = ({ name, slot, kind }: Pick<Item, 'name' | 'slot'> & { kind?: string }) =>
    slot ? t(`exercises.${slot}`) : name || t(kind === 'rest' ? 'workout.rest' : 'workout.work');

  function load(item: Pick<Item, 'slot' | 'load'>): string | undefined {
    const own = loadOf(item);
    return own && (own.count ? `${own.count} × ` : '') + target(own);
  }

  function task({
    target: amount,
    ladder,
    maxUnit,
    durationSec,
  }: Partial<Item>): string | undefined {
    const isItsTime = amount?.unit === 'seconds' && amount.value === durationSec;
    return (
      dotted(
        amount && amounts(ladder ?? [amount.value], amount.unit),
        maxUnit && t('workout.max', { unit: t(`workout.${maxUnit}`) }),
        !!durationSec && !isItsTime && amounts([durationSec], 'seconds'),
      ) || undefined
    );
  }

  const stepName = ({ kind, item }: RoundStep) =>
    kind === 'round' || kind === 'whole' ? t(`workout.${kind}`) : exerciseName(item);

  /** Without a time that the clock sets, which its block names. */
  const stepTarget = ({ item, target: amount, durationMs = 0, fillsTime }: RoundStep) =>
    task({
      target: amount,
      maxUnit: item.maxUnit,
      durationSec: item.durationSec && !fillsTime ? durationMs / 1000 : undefined,
    });

  /** Target, load and note; of a round, its exercises. */
  const stepDemand = (step: RoundStep): string =>
    step.kind === 'round'
      ? roundLines(step).join(', ')
      : dotted(stepTarget(step), load(step.item), step.item.note);

  const roundLines = ({ covers = [] }: RoundStep) =>
    covers.map(step => `${stepName(step)} ${stepDemand(step)}`.trim());

  /** Tells the namesakes in a round apart. */
  const numberedName = (step: RoundStep) =>
    step.repeat ? `${stepName(step)} ${step.repeat}` : stepName(step);

  function stepLabel(step: Step): string {
    const { kind, block, round } = step;
    const role = block.role && t(`workout.${block.role}`);
    if (kind === 'round') return dotted(role, t('live.roundNumber', { round }));
    return dotted(role, hasRounds(block) && t('workout.roundShort', { round }), numberedName(step));
  }

  function clockOf(block: Block): string | undefined {
    const { clocks, everySec, rounds, items } = block;
    if (!clocks || !everySec) return clocks && t('builder.emom');
    return isByMinutes(block)
      ? t('workout.emom', { minutes: rounds * items.length })
      : t(`workout.${clocks}Every`, { time: formatSeconds(everySec) });
  }

  /** Such as "6 rounds · 2:00 rest". Empty for a plain list. */
  function blockLine(block: Block): string {
    const { role, isOpen, rounds, capSec, restBetweenSec, restAfterSec } = block;
    const timed = (
      key: 'amrap' | 'cap' | 'restBetween' | 'restAfter',
      seconds: number | undefined,
    ) => !!seconds && t(`workout.${key}`, { time: formatSeconds(seconds) });
    return dotted(
      role && t(`workout.${role}`),
      clockOf(block),
      isOpen ? timed('amrap', capSec) : rounds > 1 && t('workout.rounds', { count: rounds }),
      timed('restBetween', restBetweenSec),
      !isOpen && timed('cap', capSec),
      timed('restAfter', restAfterSec),
    );
  }

  /** Its role, or which one it is of several that count. */
  function blockPlace(routine: Routine, block: Block): string | undefined {
    const counted = countedBlocks(routine);
    if (block.role) return t(`workout.${block.role}`);
    return counted.length > 1 && counted.includes(block)
      ? t('live.blockOf', { position: counted.indexOf(block) + 1, count: counted.length })
      : undefined;
  }

  return {
    number,
    blockPlace,
    target,
    load,
    exerciseName,
    stepName,
    numberedName,
    stepTarget,
    stepDemand,
    roundLines,
    blockLine,
    /** Tells the rounds and repeats of an exercise apart. */
    stepLabel,
    itemDemand: (item: Item) => dotted(task(item), load(item), item.note),
    reportLabel: ({ kind, step }: Report) =>
      kind === 'max'
        ? stepLabel(step)
        : t(kind === 'extra' ? 'workout.extra' : 'workout.fullRounds'),
  };
}
