import fc from 'fast-check';
import { expect, test } from './support/app';

const STEPS = 300;
const SEEDS = process.env.SEED ? [Number(process.env.SEED)] : [1, 2, 3];

const rollsOf = (seed, numRuns) => fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns });

// The walk is about workouts surviving, so it never deletes one for good or leaves for a system dialog.
const AVOIDED = /Delete now|Empty trash|story-(save|share|photo)|live-lock|Deutsch/;
const FAVOURED =
  /live-(next|resume|bar|finish)|sheet-done|builder-(start|save)|template-start|summary-(home|again)|dialog-confirm|analysis-|edit-save|suggestion Run/;

/** Runs in the page: brings one of the controls that a user could reach into view. */
function aimAtSomething({ roll, avoided, favoured }) {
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
  const control = weighted[roll % weighted.length];
  control.scrollIntoView({ block: 'nearest' });
  const { left, top, width, height } = control.getBoundingClientRect();
  const [x, y] = [left + width / 2, top + height / 2];
  return control.contains(document.elementFromPoint(x, y)) && { x, y, name: nameOf(control) };
}

const KEPT_FORM = /(builder|entry)\/open/;

/** Without the half-filled forms, whose steppers repeat freely. */
const storedResults = async app =>
  Object.entries(await app.stored()).filter(([key]) => !KEPT_FORM.test(key));

const storedIds = async (app, pattern) =>
  Object.keys(await app.stored()).flatMap(key => key.match(pattern)?.[1] ?? []);

/** What the taps of a station workout should come to, in seconds, worked out without the app. */
function createLedger() {
  const stretches = [{ kind: 'phase', seconds: 0 }];
  const ledger = {
    isPaused: false,
    pausedSeconds: 0,
    of: kind => stretches.filter(stretch => stretch.kind === kind).map(({ seconds }) => seconds),
    pass(seconds) {
      if (ledger.isPaused) ledger.pausedSeconds += seconds;
      else stretches.at(-1).seconds += seconds;
    },
    controls: () => [
      ...(ledger.isPaused ? ['resume', 'resume'] : ['next', 'next', 'next', 'pause']),
      ...(!ledger.isPaused && stretches.at(-1).kind === 'phase' ? ['end-phase'] : []),
      ...(stretches.length > 1 ? ['undo'] : []),
    ],
    tap(control) {
      if (control === 'pause' || control === 'resume') ledger.isPaused = control === 'pause';
      else if (control !== 'undo')
        stretches.push({ kind: control === 'next' ? 'phase' : 'transition', seconds: 0 });
      else stretches.at(-2).seconds += stretches.pop().seconds;
    },
  };
  return ledger;
}

const clockText = seconds => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
const total = list => list.reduce((a, b) => a + b, 0);

for (const seed of SEEDS) {
  test(`a random walk with double taps, kills, clock jumps and a failing disk loses no workout (seed ${seed})`, async ({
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
    for (const roll of rollsOf(seed, STEPS)) {
      await mishaps[roll % 61]?.();
      await expect(app.page.getByRole('button').first()).toBeAttached();
      await app.jump(1 + (roll % 7));
      const spot = await app.page.evaluate(aimAtSomething, {
        roll,
        avoided: AVOIDED,
        favoured: FAVOURED,
      });
      if (!spot) continue;
      if (spot.name === 'dialog-confirm Abort') (await liveIds()).forEach(id => aborted.add(id));
      await app.page.mouse.click(spot.x, spot.y);
      if (roll % 3 === 0) {
        await app.jump(0.2);
        const afterOne = await storedResults(app);
        await app.page.mouse.click(spot.x, spot.y);
        expect(await storedResults(app), `after ${spot.name}`).toEqual(afterOne);
      }
      const [workouts, live] = [await workoutIds(), await liveIds()];
      [...workouts, ...live].forEach(id => seen.add(id));
      expect(
        [...seen].filter(id => !workouts.includes(id) && !live.includes(id) && !aborted.has(id)),
      ).toEqual([]);
    }

    await app.killAndRelaunch();
    await expect(app.page.getByRole('button').first()).toBeAttached();
    if ((await liveIds()).length > 0) await app.tap('live-leave');
    while ((await storedIds(app, KEPT_FORM)).length > 0) {
      await app.tapAgain(app.button('Back'));
      await app.tapAgain('dialog-confirm');
    }
    await app.tap('tab-history');
    const [workouts, trashed] = [await workoutIds(), await storedIds(app, /trash\/(.+)/)];
    expect(workouts.length).toBeGreaterThan(1);
    await expect(
      app.text(new RegExp(`^${workouts.length - trashed.length} workouts?$`)),
    ).toBeVisible();
    await expect(app.text('cannot be read')).toHaveCount(0);
  });

  test(`a race of random double taps and sleeps comes to what a ledger says (seed ${seed})`, async ({
    app,
  }) => {
    const ledger = createLedger();
    await app.open();
    await app.tap('mode-race', 'builder-start');
    for (const roll of rollsOf(seed, 200)) {
      const seconds = 1 + (roll % 17);
      await (roll % 5 === 0 ? app.sleep(seconds) : app.jump(seconds));
      ledger.pass(seconds);
      const control = ledger.controls()[roll % ledger.controls().length];
      await app.doubleTap(`live-${control}`);
      if (ledger.of('phase').length === 16 && /next|end-phase/.test(control)) break;
      ledger.tap(control);
      // A double tap takes a second.
      ledger.pass(1);
    }
    const [phases, transitions] = [ledger.of('phase'), ledger.of('transition')];
    const detected = total(transitions.filter(seconds => seconds > 10));
    await app.shows({
      'phase-time': phases.map(clockText),
      'transition-time': transitions.map(clockText),
      'summary-pause': clockText(ledger.pausedSeconds + detected),
      'summary-total': clockText(total([...phases, ...transitions, ledger.pausedSeconds])),
    });
  });
}
