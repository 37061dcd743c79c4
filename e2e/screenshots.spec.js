import path from 'node:path';
import { ALL_STATES, MAIN_STATES } from './states';
import { test } from './support/fixtures';
import { THEME_VARIANT_NAMES, VARIANTS } from './support/variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'build', 'screenshots');

test.use({ deviceScaleFactor: 2 });

for (const variantName of Object.keys(VARIANTS)) {
  const isThemeVariant = THEME_VARIANT_NAMES.includes(variantName);

  test.describe(variantName, () => {
    test.use({ variantName });

    for (const state of isThemeVariant ? ALL_STATES : MAIN_STATES) {
      test(state.name, async ({ app, page }) => {
        await app.enterState(state);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variantName, `${state.name}.png`),
          animations: 'disabled',
        });
      });
    }
  });
}
