import { sum } from '@tracker/core/collections';
import { csvHeading, csvLines } from '@tracker/core/exchange/csv';
import { laneIndexOf, peopleKey, peopleOf } from '@tracker/core/plan/people';
import { isRest } from '@tracker/core/plan/routine';
import { signatureOf } from '@tracker/core/plan/signature';
import { stepWithId } from '@tracker/core/plan/steps';
import { isComparable } from '@tracker/core/record/breakdown';
import { compareResults } from '@tracker/core/results/compare';
import { addressOf, historyOfPerson } from '@tracker/core/results/digest';
import { rankingOf } from '@tracker/core/results/ranking';
import { resultOf } from '@tracker/core/results/result';
import { seriesAt } from '@tracker/core/results/series';
import { exerciseTrend } from '@tracker/core/results/trend';
import { listRoutines, options, scripts } from '@tracker/core/testing/arbitraries';
import { blockRoutines } from '@tracker/core/testing/blocks';
import { historyOf } from '@tracker/core/testing/days';
import { PLAIN_CSV, rowsIn } from '@tracker/core/testing/exchange';
import { people, workoutOf } from '@tracker/core/testing/workouts';
import fc from 'fast-check';
import i18next from 'i18next';
import { applyLanguage } from '@/i18n/setUp';
import { createWords, timeOrDash } from '@/i18n/words';
import { storyContent } from '@/screens/story/storyContent';

applyLanguage('en');
const words = createWords(i18next.t, 'en');

const groups = fc.constantFrom(
  { participants: people('Ann') },
  options,
  options,
  { ...options, ownPace: { gapSec: 7 } },
  { ...options, ownPace: { gapSec: 0, isFinishOnly: true } },
);

const endings = fc.constantFrom(
  [],
  [3, 'next'],
  [3, { mark: 'Ann' }, 1.3, { mark: 'Ben' }, 1, 'next'],
);

/** From the stored lengths alone, by the rule in the manual. */
function resultByHand({ routine, recorded: { lanes } }, personId) {
  const { phases } = lanes[laneIndexOf(lanes, personId)];
  const stepOf = ({ stepId }) => stepWithId(routine, stepId);
  const last = phases.find(phase => stepOf(phase).isFinal);
  const isOwed = phase => isRest(stepOf(phase)) && !stepOf(phase).block.clocks;
  const countedMs = phase =>
    Math.max(
      phase.ms,
      (last || phase !== phases.at(-1)) && isOwed(phase) ? stepOf(phase).durationMs : 0,
    ) + (routine.mode === 'circuit' ? 0 : (phase.transition?.ms ?? 0));
  if (peopleOf(lanes).length > 1 && (!last || last.cut)) return undefined;
  if (!phases.some(({ marks }) => marks)) return sum(phases.map(countedMs));
  const markMs = last.marks?.[personId] ?? (routine.mode === 'interval' ? last.ms : undefined);
  return markMs && markMs + sum(phases.slice(0, phases.indexOf(last)).map(countedMs));
}

test('History, Summary, ranking, trend, comparison, story and CSV agree on each person’s result', () => {
  const seen = new Set();
  fc.assert(
    fc.property(listRoutines, scripts, endings, groups, (routine, script, ending, group) => {
      const isChip = entry => entry.mark !== undefined;
      const taps = [
        ...script.flat(),
        'resume',
        ...Array(25).fill(ending).flat(),
        6,
        'finish',
        'finish',
      ];
      const workout = workoutOf(
        routine,
        taps.filter(tap => group.participants.length > 1 || !isChip(tap)),
        group,
      );
      // As the index stores it.
      const history = JSON.parse(JSON.stringify(historyOf([workout])));
      for (const { id, name } of group.participants) {
        const [row] = historyOfPerson(history, id);
        const result = resultOf(workout, addressOf(row).personId);
        const fromSeconds = seconds =>
          timeOrDash(seconds === undefined || seconds === '' ? undefined : seconds * 1000);
        const csvRows = rowsIn(csvHeading(PLAIN_CSV) + csvLines(resultOf(workout), PLAIN_CSV));
        const shown = [
          timeOrDash(row.ms),
          fromSeconds(result.ms && result.breakdown.seconds.counted),
          timeOrDash(rankingOf(workout, history).find(({ person }) => person.id === id).result.ms),
          timeOrDash(
            seriesAt(signatureOf(routine), peopleKey(result.people), history).attempts[0].ms,
          ),
          words.outcome(compareResults([result, result]).comparison.results[0]),
          storyContent(words, result).headline,
          ...csvRows
            .filter(({ person }) => person === name)
            .map(cells => fromSeconds(cells.result)),
        ];
        expect(new Set(shown)).toEqual(new Set([timeOrDash(resultByHand(workout, id))]));
        for (const { step, ms } of result.splits.filter(isComparable).slice(0, 2)) {
          const { efforts } = exerciseTrend({ step, people: result.people }, history, []);
          expect(efforts.find(effort => effort.column === step.column).value).toBe(ms);
        }
        if (result.ms)
          seen.add(
            [
              routine.mode,
              result.kind,
              result.people.length,
              workout.recorded.lanes.length,
              result.splits.length > 0,
            ].join(),
          );
      }
    }),
    { numRuns: 600 },
  );
  // Alone, as a team and marked in four modes; at their own pace, with and without splits, in two.
  expect(seen.size).toBe(16);
});

test('so they do for blocks, with their scores', () => {
  const amounts = text =>
    Object.fromEntries([1, 2, 3].map(round => [`${round}/Ann`, Array(18).fill(text)]));
  fc.assert(
    fc.property(
      blockRoutines,
      scripts,
      groups,
      fc.constantFrom('', '7'),
      (routine, script, group, text) => {
        const workout = workoutOf(routine, [...script.flat(), 'resume', 200, 'finish'], {
          ...group,
          typed: amounts(text),
        });
        const history = JSON.parse(JSON.stringify(historyOf([workout])));
        const result = resultOf(workout, 'Ann');
        const [cells] = rowsIn(
          csvHeading(PLAIN_CSV) + csvLines(result, { ...PLAIN_CSV, score: words.score }),
        );
        const shown = [
          words.outcome(historyOfPerson(history, 'Ann')[0]),
          words.outcome(
            rankingOf(workout, history).find(({ person }) => person.id === 'Ann').result,
          ),
          storyContent(words, result).headline,
          cells.score.replace("'", '') ||
            timeOrDash(cells.result ? cells.result * 1000 : undefined),
        ];
        expect(new Set(shown)).toEqual(new Set([words.outcome(result)]));
      },
    ),
  );
});
