import fc from 'fast-check';
import { expect, test } from './support/app';

const STEPS = 350;
const SEEDS = process.env.SEED ? [Number(process.env.SEED)] : [1, 2, 3];

// The walk is about workouts surviving, so it never deletes one for good or leaves for a system dialog.
const AVOIDED = /Delete now|Empty trash|story-(save|share|photo)|live-lock|Deutsch/;
const FAVOURED =
  /live-(next|resume|bar|finish)|sheet-done|builder-(start|save)|template-start|summary-(home|again)|dialog-confirm|analysis-/;

/** Runs in the page: presses one of the controls that a user could reach. */
function pressSomething({ roll, avoided, favoured }) {
  const scope = document.querySelector('[aria-modal=true]') ?? document;
  const nameOf = element => `${element.dataset.testid} ${element.ariaLabel ?? element.textContent}`;
  const controls = [
    ...scope.querySelectorAll('button,[role=radio],[role=checkbox],[role=tab],[role=switch]'),
  ].filter(
    element =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true],[aria-disabled=true]') &&
      !avoided.test(nameOf(element)),
  );
  const weighted = controls.flatMap(element =>
    Array(favoured.test(nameOf(element)) ? 10 : 1).fill(element),
  );
  weighted[roll % weighted.length]?.click();
}

const storedIds = async (app, pattern) =>
  Object.keys(await app.stored()).flatMap(key => key.match(pattern)?.[1] ?? []);

for (const seed of SEEDS) {
  test(`a random walk with kills, clock jumps and a failing disk loses no workout (seed ${seed})`, async ({
    app,
  }) => {
    const workoutIds = () => storedIds(app, /workout\/(.+)/);
    const liveIds = () => storedIds(app, /session\/(.+)/);
    const [seen, aborted] = [new Set(), new Set()];
    const mishaps = [
      () => app.killAndRelaunch(90),
      () => app.sleep(400),
      () => app.shiftDate(-3600),
      () => app.shiftDate(3600),
      () => app.setDiskFull(true),
      () => app.setDiskFull(false),
      () => app.setDiskFull(false),
    ];

    await app.open();
    for (const roll of fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns: STEPS })) {
      await expect(app.page.getByRole('button').first()).toBeAttached();
      await mishaps[roll % 61]?.();
      await app.jump(1 + (roll % 7));
      if ((await app.text('Abort this workout?').count()) > 0)
        (await liveIds()).forEach(id => aborted.add(id));
      await app.page.evaluate(pressSomething, { roll, avoided: AVOIDED, favoured: FAVOURED });
      const [workouts, live] = [await workoutIds(), await liveIds()];
      [...workouts, ...live].forEach(id => seen.add(id));
      expect(
        [...seen].filter(id => !workouts.includes(id) && !live.includes(id) && !aborted.has(id)),
      ).toEqual([]);
    }

    await app.killAndRelaunch();
    if ((await liveIds()).length > 0) await app.tap('live-leave');
    await app.tap('tab-history');
    const [workouts, trashed] = [await workoutIds(), await storedIds(app, /trash\/(.+)/)];
    expect(workouts.length).toBeGreaterThan(1);
    await expect(
      app.text(new RegExp(`^${workouts.length - trashed.length} workouts?$`)),
    ).toBeVisible();
    await expect(app.text('cannot be read')).toHaveCount(0);
  });
}
