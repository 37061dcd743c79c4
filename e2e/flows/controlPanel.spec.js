import { expect, test } from '@playwright/test';

const SAMPLE_SENTENCE = 'Are you coming to the meeting today';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window streams a sample sentence and shows its handoff', async ({
  page,
}) => {
  await page.goto('/');
  const phone = page.getByTitle('Sayso').contentFrame();
  const microphone = phone.getByRole('button', { name: 'Start dictation' });
  await microphone.waitFor();
  // The paused clock holds an interim result on screen for its assertion.
  await page.clock.pauseAt(Date.now() + 60_000);

  await microphone.click();
  await page.clock.runFor(700);
  await expect(
    phone.getByText('Are you coming', { exact: true }),
  ).toBeVisible();

  await page.clock.resume();
  await expect(phone.getByRole('textbox', { name: 'Message' })).toHaveValue(
    SAMPLE_SENTENCE,
  );

  await phone.getByRole('button', { name: 'Send as question' }).click();
  await expect(page.getByLabel('Last handoff')).toHaveValue(
    `${SAMPLE_SENTENCE}?`,
  );
});
