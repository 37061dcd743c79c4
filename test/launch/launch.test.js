import { screen } from '@testing-library/react-native';
import { TRANSLATIONS } from '../../src/i18n/i18n';
import { PALETTES } from '../../src/theme/palettes';
import { createFakeServices } from '../fakes/services';
import { getRowNames } from '../records/recordActions';
import { suspendMethod } from '../suspendMethod';
import { launchApp, renderApp, restartApp } from '../renderApp';
import {
  dictateText,
  getMessageInput,
  openTab,
  pressButton,
  typeText,
} from '../userActions';

const PHRASES = [{ body: 'Running late' }];

test('Compose sends while the phrases cannot finish loading', async () => {
  const services = createFakeServices({
    phrases: PHRASES,
    rules: [{ spoken: 'banana', replacement: 'meeting at 5' }],
  });
  const { getMany } = services.storage;
  services.storage.getMany = keys =>
    keys.some(key => key.startsWith('phrase:'))
      ? new Promise(() => {})
      : getMany(keys);
  await launchApp(services);
  await dictateText(services.speech, 'banana');
  await pressButton('Send');
  expect(services.messenger.sentTexts).toEqual(['meeting at 5']);
});

test('Phrases is loading, not empty, until its read ends', async () => {
  const services = createFakeServices({ phrases: PHRASES });
  const resumeRead = suspendMethod(services.storage, 'getMany');
  await launchApp(services);
  await openTab('Phrases');
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  expect(screen.queryByText('No saved phrases yet')).toBeNull();
  await resumeRead();
  expect(getRowNames()).toEqual(['Running late']);
});

test('Compose first renders in the stored theme', async () => {
  const services = createFakeServices({ settings: { appearance: 'dark' } });
  const resumeRead = suspendMethod(services.storage, 'getItem');
  await launchApp(services);
  expect(screen.queryByLabelText('Message')).toBeNull();
  await resumeRead();
  expect(getMessageInput()).toHaveStyle({ color: PALETTES.dark.onSurface });
});

test('a new launch starts with an empty draft', async () => {
  const services = await renderApp();
  await typeText('Message', 'half a thought');
  await restartApp(services);
  expect(getMessageInput()).toHaveDisplayValue('');
});

describe('the interface language', () => {
  test.each([
    [['pt-BR'], 'pt'],
    [['es-419'], 'es'],
    [['fr-CA'], 'fr'],
    [['ar-EG'], 'ar'],
    [['de-DE', 'fr-FR', 'en-US'], 'fr'],
    [['ja-JP'], 'en'],
  ])('of a phone set to %j is %s', async (languageTags, language) => {
    await renderApp({ languageTags });
    expect(
      screen.getByRole('button', {
        name: TRANSLATIONS[language].dictation.start,
      }),
    ).toBeOnTheScreen();
  });

  test('does not follow the stored recognition language', async () => {
    await renderApp({
      languageTags: ['fr-FR'],
      settings: { recognitionLocale: 'es-ES' },
    });
    expect(
      screen.getByRole('button', {
        name: `${TRANSLATIONS.fr.languages.title}, Español`,
      }),
    ).toBeOnTheScreen();
  });
});
