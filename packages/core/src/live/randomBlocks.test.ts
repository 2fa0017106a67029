import fc from 'fast-check';
import { parse } from 'valibot';
import { groupBy } from '../collections';
import { readDraft } from '../draft/draft';
import { draftFrom } from '../draft/fromRoutine';
import { savedSessionSchema } from '../formats/schemas';
import { signatureOf } from '../plan/signature';
import { breakdownOf } from '../record/breakdown';
import { isCoherent } from '../record/coherence';
import { completeSession } from '../record/complete';
import { expectSoundTimes, options, scripts } from '../testing/arbitraries';
import { blockRoutines } from '../testing/blocks';
import { commandOf, play } from '../testing/workouts';
import { cuesAhead } from './cues';
import { countedMsOf } from './lane';
import { deadlineOf, openSpanOf, progressOf } from './progress';
import { applyCommand, recoverSession } from './session';

describe('random blocks, under every command and a kill,', () => {
  const paces = fc.constantFrom(undefined, { gapSec: 7 });

  function run(routine, script, ownPace, answer) {
    const half = script.length >> 1;
    let { session, at } = play(routine, script.slice(0, half).flat(), { ...options, ownPace });
    session = recoverSession(parse(savedSessionSchema, JSON.parse(JSON.stringify(session))));
    const ending = Array(80)
      .fill([
        [11, 'next'],
        [0, { mark: 'Ann' }],
        [0, { mark: 'Ben' }],
      ])
      .flat();
    for (const [seconds, tap] of [[33, answer], ...script.slice(half), [0, 'resume'], ...ending])
      session = applyCommand(session, commandOf(tap), (at += Math.round(seconds * 1000)));
    return { session, progress: progressOf(session, at) };
  }

  test('come to an end, keep every cap and start by the clock, and have the result that Live had', () => {
    fc.assert(
      fc.property(
        blockRoutines,
        scripts,
        paces,
        fc.constantFrom('resume', 'keptGoing'),
        (...args) => {
          const { session, progress } = run(...args);
          expect(openSpanOf(progress)).toBeUndefined();
          const workout = completeSession(session, progress);
          expect([isCoherent(workout), signatureOf(workout.routine)]).toEqual([
            true,
            signatureOf(args[0]),
          ]);
          progress.lanes.forEach((lane, index) => {
            expectSoundTimes(
              workout,
              progress.lanes.length > 1 ? options.participants[index].id : undefined,
            );
            const { splits, ms } = breakdownOf(workout, index);
            expect(ms.counted).toBe(countedMsOf(lane));
            for (const [{ capMs = Infinity }, all] of groupBy(splits, ({ step }) => step.section)) {
              const [first, last] = [all[0], all.findLast(({ part }) => part)];
              const lengthMs = last.part.clockMs + last.ms - first.part.clockMs;
              expect(lengthMs).toBeLessThanOrEqual(capMs);
              if (last.isCapped) expect(lengthMs + (last.transition?.ms ?? 0)).toBe(capMs);
              const starts = all.filter(({ step }) => step.windowMs);
              expect(starts.slice(1).map(({ part }) => part.clockMs)).toEqual(
                starts.slice(0, -1).map(({ part, step }) => part.clockMs + step.windowMs),
              );
            }
          });
        },
      ),
    );
  });

  test('signal each switch that no tap makes, after a count', () => {
    fc.assert(
      fc.property(blockRoutines, scripts, (routine, script) => {
        const { session, progress, at } = play(routine, script.slice(0, 8).flat());
        const deadline = deadlineOf(progress);
        fc.pre(deadline > at + 3000);
        const cues = cuesAhead(session, at).slice(-4);
        expect(cues.map(cue => [deadline - cue.at, cue.kind === 'count'])).toEqual([
          [3000, true],
          [2000, true],
          [1000, true],
          [0, false],
        ]);
      }),
    );
  });

  test('come back from the builder as the same work', () => {
    fc.assert(
      fc.property(
        blockRoutines,
        routine => void expect(readDraft(draftFrom(routine)).value).toEqual(routine),
      ),
    );
  });
});
