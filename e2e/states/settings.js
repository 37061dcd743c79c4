import { openSetting } from '../support/settingsActions';

export const SETTINGS_STATES = [
  {
    name: 'settings-main',
    isMain: true,
    async runSteps(app) {
      await app.openTab('settings.title');
      await app.expectText('settings.keepListening');
    },
  },
  {
    name: 'settings-languages-loading',
    setup: ({ speech }) => {
      speech.getSupportedLocales = () => new Promise(() => {});
    },
    async runSteps(app) {
      await openSetting(app, 'languages.title');
      await app.expectText('common.loading');
    },
  },
  {
    name: 'settings-languages-loaded',
    isMain: true,
    async runSteps(app) {
      await openSetting(app, 'languages.title');
      await app.expectText('languages.device');
    },
  },
  {
    name: 'settings-languages-no-search-result',
    async runSteps(app) {
      await openSetting(app, 'languages.title');
      await app.getField('languages.search').fill('Klingon');
      await app.expectText('search.noResultTitle');
    },
  },
  {
    name: 'settings-default-ending',
    isMain: true,
    async runSteps(app) {
      await openSetting(app, 'settings.defaultEnding');
      await app.overlay.expectHeading('settings.defaultEnding');
    },
  },
  {
    name: 'settings-appearance',
    async runSteps(app) {
      await openSetting(app, 'settings.appearance');
      await app.overlay.expectHeading('settings.appearance');
    },
  },
  {
    name: 'settings-about',
    isMain: true,
    async runSteps(app) {
      await openSetting(app, 'about.title');
      await app.expectHeading('about.independence.title');
    },
  },
];
