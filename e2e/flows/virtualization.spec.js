import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { waitForAnimations } from '../support/waitForAnimations';

/** Runs in the page: the gap between the first two cells of the list around `element`. */
function measureCellGap(element) {
  let scrollView = element;
  while (window.getComputedStyle(scrollView).overflowY !== 'auto') {
    scrollView = scrollView.parentElement;
  }
  const [firstBox, secondBox] = Array.from(
    scrollView.firstChild.children,
    cell => cell.getBoundingClientRect(),
  );
  return secondBox.top - firstBox.bottom;
}

// FlatList mounts every row when its render window ends between two cells.
test('the cells of a record list are contiguous', async ({ app }) => {
  await app.launch();
  await app.openTab('phrases.title');
  const firstTitle = app.getLiteralText('Order ready');
  expect(await firstTitle.evaluate(measureCellGap)).toBe(0);
});

test('the cells of the word list are contiguous', async ({ app, page }) => {
  await app.launch();
  await app.messageInput.fill('one\ntwo');
  await app.tapButton('fixWords.title');
  await waitForAnimations(page);
  const firstWord = app.overlay.getLiteralText('one');
  expect(await firstWord.evaluate(measureCellGap)).toBeCloseTo(0);
});
