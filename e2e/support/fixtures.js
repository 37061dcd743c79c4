import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { VARIANTS } from './variants';

/** Provides `app`, an AppDriver. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  variantName: ['light', { option: true }],
  variant: ({ variantName }, provide) => provide(VARIANTS[variantName]),
  viewport: ({ variant }, provide) => provide(variant.viewport),
  colorScheme: ({ variant }, provide) => provide(variant.colorScheme),
  // Chromium applies the font scale only under mobile emulation.
  isMobile: true,
  hasTouch: true,

  app: async ({ context, page, variant }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    const devTools = await context.newCDPSession(page);

    await provide(new AppDriver({ page, devTools, variant }));

    await devTools.detach();
    expect(uncaughtErrors).toEqual([]);
  },
});
