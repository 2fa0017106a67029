import { source as axeSource } from 'axe-core';
import { expect } from './app';

const longest = (text, length) =>
  `${text} ${'Wettkampfvorbereitung '.repeat(3)}`.slice(0, length - 1) + 'W';

export const VIEWS = [
  { name: 'small-de', viewport: { width: 320, height: 568 }, locale: 'de-DE', rename: longest },
  { name: 'small-en', viewport: { width: 320, height: 568 }, locale: 'en-GB', rename: longest },
  { name: 'phone-en', viewport: { width: 390, height: 844 }, locale: 'en-GB' },
  { name: 'phone-de', viewport: { width: 390, height: 844 }, locale: 'de-DE', rename: longest },
  { name: 'tablet-en', viewport: { width: 820, height: 1180 }, locale: 'en-GB', rename: longest },
  { name: 'tablet-de', viewport: { width: 820, height: 1180 }, locale: 'de-DE' },
];

/** Runs in the page: text that leaves its box or the screen, and controls too small for a thumb. */
function layoutFaults() {
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true],[role=img]');
  const isInStrip = element =>
    element.closest('[data-testid=suggestion],[data-testid=person-choice]');
  const texts = [...document.querySelectorAll('[dir=auto]:not(input)')].filter(
    element => isShown(element) && !isInStrip(element),
  );
  const spills = texts.filter(element => {
    const { left, right } = element.getBoundingClientRect();
    // A name may end in an ellipsis; a button's label may not.
    const mayShorten =
      getComputedStyle(element).textOverflow === 'ellipsis' &&
      element.parentElement.ariaLabel !== element.textContent;
    return (
      left < -1 ||
      right > innerWidth + 1 ||
      (!mayShorten && element.scrollWidth > element.clientWidth + 1)
    );
  });
  const controls = [
    ...document.querySelectorAll(
      'button,input,textarea,[role=radio],[role=checkbox],[role=tab],[role=switch],[role=slider]',
    ),
  ].filter(isShown);
  const small = controls.filter(
    ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
  );
  return [
    ...spills.map(element => `Spills: ${element.textContent}`),
    ...small.map(element => `Small: ${element.ariaLabel ?? element.textContent}`),
  ];
}

/** Set SCREENSHOTS to a folder to keep a picture of every stop. */
export function inspector(app, view) {
  const { page } = app;
  return async name => {
    await app.wait(0.6);
    await page.evaluate(() => document.fonts.ready);
    expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${view.name}/${name}.png` });
    if (view.name !== 'phone-en' && view.name !== 'small-de') return;
    // axe waits on timers, and the page's clock stands still.
    await page.evaluate(
      `window.axe || (setTimeout => { ${axeSource} })(run => queueMicrotask(run)); 0`,
    );
    const { violations } = await page.evaluate(() =>
      window.axe.run({ preload: false, resultTypes: ['violations'] }),
    );
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
        name,
      )
      .toEqual([]);
  };
}
