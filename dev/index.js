import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { createFakeServices } from '../test/fakes/services';
import { showControlPanel } from './controlPanel';
import { DATASETS } from './datasets';
import { emulatePhone } from './phoneEmulation';
import { addSampleSpeech } from './sampleSpeech';

const MIN_CONTROL_PANEL_WIDTH = 800;

async function startApp() {
  const {
    dataset = 'sample',
    speechMode = 'sample',
    interfaceLanguage = 'en',
    fontScale = '1',
  } = Object.fromEntries(new URLSearchParams(window.location.search));

  const services = createFakeServices({
    ...DATASETS[dataset](),
    languageTags: [interfaceLanguage],
  });
  if (speechMode === 'sample') {
    addSampleSpeech(services.speech);
  }
  window.fakeServices = services;
  window.fakePhone = emulatePhone({
    interfaceLanguage,
    fontScale: Number(fontScale),
  });
  // Lets the control panel and browser tests configure the fakes before the launch.
  window.parent.dispatchEvent(
    new window.CustomEvent('servicescreated', { detail: services }),
  );

  // Libraries read the layout direction on import, so App loads after emulatePhone.
  const { default: App } = await import('../src/App');
  AppRegistry.registerComponent(
    'Sayso',
    () => () => createElement(App, { services }),
  );
  AppRegistry.runApplication('Sayso', {
    rootTag: document.getElementById('root'),
  });
}

if (window.innerWidth >= MIN_CONTROL_PANEL_WIDTH) {
  showControlPanel();
} else {
  startApp();
}
