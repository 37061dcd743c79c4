import { expect } from '@playwright/test';
import { MAIN_STATES } from './states';
import { FULL_WINDOW_COMPOSE_STATES } from './states/compose';
import { findHorizontalOverflow } from './support/audits';
import { getMainControls } from './support/composeActions';
import { test } from './support/fixtures';
import { waitForAnimations } from './support/waitForAnimations';

// A swiped row leaves the window by design.
const UNSWIPED_STATES = MAIN_STATES.filter(
  state => !state.name.endsWith('-swiped'),
);

async function measureMainControls(app) {
  await waitForAnimations(app.page);
  return Promise.all(getMainControls(app).map(button => button.boundingBox()));
}

// The regular and the compact layout.
for (const variantName of ['light', 'small']) {
  test.describe(`${variantName}: the microphone and the send row do not move`, () => {
    test.use({ variantName });

    for (const state of FULL_WINDOW_COMPOSE_STATES) {
      test(state.name, async ({ app }) => {
        await app.launch(state);
        const idleBoxes = await measureMainControls(app);

        await state.runSteps(app);

        expect(await measureMainControls(app)).toEqual(idleBoxes);
      });
    }
  });
}

for (const variantName of ['small-large-text', 'small-french']) {
  test.describe(`${variantName}: nothing overflows horizontally`, () => {
    test.use({ variantName });

    for (const state of UNSWIPED_STATES) {
      test(state.name, async ({ app, page }) => {
        await app.enterState(state);

        expect(await findHorizontalOverflow(page)).toEqual([]);
      });
    }
  });
}
