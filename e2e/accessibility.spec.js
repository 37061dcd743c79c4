import { expect } from '@playwright/test';
import { ALL_STATES } from './states';
import { findSmallTargets, findWcagViolations } from './support/audits';
import { test } from './support/fixtures';
import { waitForAnimations } from './support/waitForAnimations';

for (const state of ALL_STATES) {
  test(`${state.name} is accessible in both themes`, async ({ app, page }) => {
    await app.enterState(state);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      const faults = [
        ...(await findWcagViolations(page)),
        ...(await findSmallTargets(page)),
      ];
      expect.soft(faults, `faults in the ${colorScheme} theme`).toEqual([]);
    }
  });
}
