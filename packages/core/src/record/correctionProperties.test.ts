import fc from 'fast-check';
import { stepsOf } from '../plan/steps';
import { resultOf } from '../results/result';
import { formatSeconds } from '../seconds';
import { expectSoundTimes, played, routines, scripts } from '../testing/arbitraries';
import { corrected } from '../testing/workouts';
import { breakdownOf } from './breakdown';
import { isCoherent } from './coherence';
import { completeSession } from './complete';
import { readCorrection, withMissedTap, withTypedField } from './correction';
import { FIELDS, partAt, startCorrection } from './correctionDraft';
import { correctWorkout, revertWorkout } from './revision';

describe('any sequence of corrections', () => {
  const workouts = fc.tuple(routines, scripts).map(([routine, script]) => {
    const { session, progress } = played(routine, script);
    return completeSession(session, progress);
  });
  const edits = fc.record({
    kind: fc.constantFrom('time', 'time', 'pause', 'split', 'value', 'cut', 'missedTap', 'save'),
    choice: fc.nat(20),
    of: fc.constantFrom('phase', 'phase', 'transition'),
    text: fc.oneof(
      fc.nat(40).map(formatSeconds),
      fc.constantFrom('', '0', '10', '11', '2:00:00', 'x'),
    ),
  });
  const placeIn = ({ routine }, { choice, of }) => {
    const steps = stepsOf(routine).filter(step => !step.skipped);
    return { step: steps[choice % steps.length], of };
  };

  function applyEdit(draft, edit) {
    const { kind, text } = edit;
    const place = placeIn(draft.workout, edit);
    if (kind === 'missedTap') return withMissedTap(draft, place);
    if (kind === 'cut') return { ...draft, cuts: { ...draft.cuts, [place.step.id]: text !== '' } };
    const isOfPerson = kind === 'split' || kind === 'value';
    return withTypedField(
      draft,
      isOfPerson ? FIELDS[kind](place.step, 'Ann') : FIELDS[kind](place),
      text,
    );
  }

  test('keeps the rules of time and the plan, and going back gives the recorded workout', () => {
    let changed = 0;
    fc.assert(
      fc.property(
        workouts,
        fc.array(edits, { maxLength: 20, size: 'max' }),
        (recorded, sequence) => {
          let workout = recorded;
          let draft = startCorrection(resultOf(workout), Infinity);
          for (const edit of [...sequence, { kind: 'save' }]) {
            if (edit.kind === 'save') {
              workout = correctWorkout(workout, readCorrection(draft).preview, 'edit');
              expect(isCoherent(workout)).toBe(true);
              expectSoundTimes(workout);
            }
            draft =
              edit.kind === 'save'
                ? startCorrection(resultOf(workout), Infinity)
                : applyEdit(draft, edit);
          }
          if (workout.correction) changed++;
          const back = revertWorkout(workout, undefined, 0);
          expect(back).toEqual({ ...recorded, edits: back.edits });
        },
      ),
    );
    expect(changed).toBeGreaterThan(200);
  });

  test('a missed tap keeps the total to the millisecond, and a typed time shows as typed', () => {
    fc.assert(
      fc.property(workouts, edits, fc.nat(30), (workout, edit, seconds) => {
        const place = placeIn(workout, edit);
        fc.pre(
          partAt(breakdownOf(workout), place) !== undefined &&
            !place.step.block.clocks &&
            place.step.index < stepsOf(workout.routine).length - 2,
        );
        const linked = withMissedTap(startCorrection(resultOf(workout), Infinity), place);
        const { value } = readCorrection(
          withTypedField(linked, FIELDS.time(place), formatSeconds(seconds)),
        );
        fc.pre(value !== undefined);
        const { total, manual } = breakdownOf(workout).ms;
        expect(breakdownOf(value).ms).toMatchObject({ total, manual });
        expect(partAt(breakdownOf(value), place)?.seconds ?? 0).toBe(seconds);
      }),
    );
  });

  test('saving with nothing typed corrects nothing', () => {
    fc.assert(
      fc.property(
        workouts,
        workout => void expect(corrected(workout, {}).correction).toBeUndefined(),
      ),
    );
  });
});
