import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { waitForAnimations } from '../support/waitForAnimations';

// The steps are shorter than the space between two cards and span a whole row,
// so the edge of the render window lands in that space at least once.
const SCROLL_STEP = 10;
const STEP_COUNT = 14;
const MAX_MOUNTED_ROW_COUNT = 15;

test('a list of 2,000 phrases mounts few rows at any offset', async ({
  app,
  page,
}) => {
  await app.launch({ parameters: { dataset: 'large' } });
  await app.openTab('phrases.title');
  const rowMenus = page.getByRole('button', { name: /^More options/ });
  await rowMenus.nth(2).hover();

  for (let step = 0; step < STEP_COUNT; step += 1) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await waitForAnimations(page);
    expect(await rowMenus.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  }
});
