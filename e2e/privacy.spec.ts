import { expect, test } from './support/app';
import { inspector, VIEWS } from './support/inspector';

for (const view of VIEWS.filter(({ viewport }) => viewport.width < 400)) {
  test.describe(view.name, () => {
    test.use({ viewport: view.viewport, locale: view.locale });

    test('the privacy policy opens in Settings, fits and is accessible', async ({ app }) => {
      await app.open();
      await app.tap('link-settings');
      await app.tapAgain('privacy-policy');
      await expect(app.id('privacy-section')).toHaveCount(6);
      await app.id('setting-heart').evaluate(element => element.scrollIntoView());
      await inspector(app, view)('privacy-policy');
    });
  });
}
