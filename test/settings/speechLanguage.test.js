import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/services';
import { WRITE_FAILURE_TEXT } from '../records/recordActions';
import { suspendMethod } from '../suspendMethod';
import { launchApp, restartApp } from '../renderApp';
import {
  dictateIntoField,
  getButton,
  getMessageInput,
  openTab,
  pressButton,
  pressRadio,
  queryHeading,
  typeText,
} from '../userActions';

const ENGLISH = 'English, United States';
const FRENCH = 'Français, French · France';
const GERMAN = 'Deutsch, German · Germany';
const SPANISH = 'Español, Spanish · Mexico';

function createServices(data) {
  const services = createFakeServices(data);
  services.speech.supportedLocales = ['es-MX', 'de-DE', 'en-US', 'fr-FR'];
  return services;
}

const openLanguageList = () => pressButton(/^Speech language/);

async function renderLanguageList(services = createServices()) {
  await launchApp(services);
  await openLanguageList();
  return services;
}

function getLanguageNames() {
  return screen
    .queryAllByRole('radio')
    .map(radio => radio.props.accessibilityLabel);
}

describe('the list', () => {
  test("names the device's languages, with the selected one first", async () => {
    await renderLanguageList();
    expect(queryHeading('On this phone')).toBeOnTheScreen();
    expect(getLanguageNames()).toEqual([ENGLISH, FRENCH, GERMAN, SPANISH]);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      ENGLISH,
    );
  });

  test.each([
    ['lists none', () => Promise.resolve([])],
    ['fails to answer', () => Promise.reject(new Error('No recognizer'))],
  ])('offers common languages if the device %s', async (_, getLocales) => {
    const services = createServices();
    services.speech.getSupportedLocales = getLocales;
    await renderLanguageList(services);
    expect(queryHeading('Common languages')).toBeOnTheScreen();
    expect(queryHeading('On this phone')).toBeNull();
    expect(getLanguageNames()).toContain(FRENCH);
  });

  test('is loading until the device answers', async () => {
    const services = createServices();
    const resumeRequest = suspendMethod(services.speech, 'getSupportedLocales');
    await renderLanguageList(services);
    expect(screen.getByText('Loading…')).toBeOnTheScreen();
    await resumeRequest();
    expect(screen.queryByText('Loading…')).toBeNull();
    expect(getLanguageNames()).toHaveLength(4);
  });

  test('includes a language installed since launch', async () => {
    const { speech } = await launchApp(createServices());
    speech.supportedLocales = ['en-US', 'it-IT'];
    await openLanguageList();
    expect(getLanguageNames()).toEqual([ENGLISH, 'Italiano, Italian · Italy']);
  });

  test('starts with the recent languages, also after a restart', async () => {
    const services = await renderLanguageList();
    await pressRadio(GERMAN);
    await openLanguageList();
    await pressRadio(SPANISH);
    await restartApp(services);
    await openLanguageList();
    expect(getLanguageNames().slice(0, 3)).toEqual([SPANISH, GERMAN, ENGLISH]);
  });
});

describe('search', () => {
  test('matches a typed native name without its accents', async () => {
    await renderLanguageList();
    await typeText('Search languages', 'espanol');
    expect(getLanguageNames()).toEqual([SPANISH]);
  });

  test('matches a dictated name, which no replacement changes', async () => {
    const { speech } = await renderLanguageList(
      createServices({ rules: [{ spoken: 'German', replacement: 'French' }] }),
    );
    await dictateIntoField(speech, 'Search languages', 'German.');
    expect(getLanguageNames()).toEqual([GERMAN]);
  });

  test('finds a common language that the device omits', async () => {
    await renderLanguageList();
    await typeText('Search languages', 'italian');
    expect(queryHeading('Common languages')).toBeOnTheScreen();
    expect(getLanguageNames()).toEqual(['Italiano, Italian · Italy']);
  });

  test('says when nothing matches', async () => {
    await renderLanguageList();
    await typeText('Search languages', 'klingon');
    expect(queryHeading('Nothing found')).toBeOnTheScreen();
  });
});

describe('choosing a language', () => {
  test('from Compose keeps the draft', async () => {
    await launchApp(createServices());
    await typeText('Message', 'half a thought');
    await openLanguageList();
    await pressRadio(SPANISH);
    expect(getButton('Speech language, Español')).toBeOnTheScreen();
    expect(getMessageInput()).toHaveDisplayValue('half a thought');
  });

  test('from Settings returns to Settings', async () => {
    await launchApp(createServices());
    await openTab('Settings');
    await openLanguageList();
    await pressRadio(SPANISH);
    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(getButton('Speech language, Español (Mexico)')).toBeOnTheScreen();
  });

  test('sets the recognition locale across a restart', async () => {
    const services = await renderLanguageList();
    await pressRadio(SPANISH);
    const { speech } = await restartApp(services);
    await pressButton('Start dictation');
    expect(speech.startedLocales).toEqual(['es-MX']);
  });

  test('keeps the list open when the write fails', async () => {
    const { storage } = await renderLanguageList();
    storage.failsWrites = true;
    await pressRadio(SPANISH);
    expect(screen.getByText(WRITE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: ENGLISH })).toBeChecked();
  });
});

test.each([
  [['en-GB'], 'en-GB'],
  [['de-AT'], 'de-DE'],
  [['it-IT', 'ja-JP'], 'ja-JP'],
  [['it-IT'], 'en-US'],
])('a phone set to %j first recognizes %s', async (languageTags, locale) => {
  const { speech } = await launchApp(createFakeServices({ languageTags }));
  await pressButton('Start dictation');
  expect(speech.startedLocales).toEqual([locale]);
});
