import { expect } from '@playwright/test';
import { createI18n } from '../../src/i18n/i18n';
import { Region } from './Region';
import { SAMPLE_TEXTS } from './sampleTexts';
import { waitForAnimations } from './waitForAnimations';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_WIDTH = 14;

/** Operates the preview as the phone that `variant` describes. */
export class AppDriver extends Region {
  constructor({ page, devTools, variant }) {
    const i18n = createI18n([variant.interfaceLanguage]);
    super(page, i18n.t);
    this.page = page;
    this.devTools = devTools;
    this.variant = variant;
    this.isRightToLeft = i18n.dir() === 'rtl';
    this.sample = SAMPLE_TEXTS[variant.interfaceLanguage];
    /** The open sheet or dialog. */
    this.overlay = new Region(page.getByRole('dialog'), i18n.t);
    this.messageInput = this.getField('compose.message');
  }

  /**
   * `parameters` are the preview's URL parameters. `setup(services)` configures
   * the fakes before the first render; it runs in the page, without its closure.
   */
  async launch({ parameters, setup } = {}) {
    const { insets, interfaceLanguage, fontScale } = this.variant;
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (setup) {
      await this.page.addInitScript(
        `addEventListener('servicescreated', event => (${setup})(event.detail))`,
      );
    }
    const query = new URLSearchParams({
      speechMode: 'manual',
      interfaceLanguage,
      fontScale,
      ...parameters,
    });
    await this.page.goto(`/?${query}`);
    await this.page.locator('#root > div').waitFor();
  }

  /** Runs `pageFunction(services, argument)` in the page, without its closure. */
  async evaluateFakes(pageFunction, argument) {
    const services = await this.page.evaluateHandle(() => window.fakeServices);
    return services.evaluate(pageFunction, argument);
  }

  /** Replaces a fake's method with one whose promise never settles. */
  suspendFake(serviceName, methodName) {
    return this.evaluateFakes(
      (services, names) => {
        services[names.serviceName][names.methodName] = () =>
          new Promise(() => {});
      },
      { serviceName, methodName },
    );
  }

  configureFake(serviceName, properties) {
    return this.evaluateFakes(
      (services, change) => {
        Object.assign(services[change.serviceName], change.properties);
      },
      { serviceName, properties },
    );
  }

  emitPartialResult(transcript) {
    return this.evaluateFakes(({ speech }, text) => {
      speech.emitVolume(0.7);
      speech.emitPartial(text);
    }, transcript);
  }

  emitFinalResult(transcript) {
    return this.evaluateFakes(
      ({ speech }, text) => speech.emitFinal(text),
      transcript,
    );
  }

  async startDictation(microphone = this.getButton('dictation.start')) {
    await microphone.tap();
    await this.page.waitForFunction(
      () => window.fakeServices.speech.isListening,
    );
  }

  async dictateText(transcript, microphone) {
    await this.startDictation(microphone);
    await this.emitFinalResult(transcript);
  }

  openTab(titleKey) {
    return this.getByRole('tab', titleKey).tap();
  }

  waitForOverlayToClose() {
    return this.overlay.root.waitFor({ state: 'detached' });
  }

  /** Focuses `field` and takes the keyboard's height from the window. */
  async openKeyboard(field) {
    const { viewport, keyboardHeight } = this.variant;
    await field.focus();
    await this.page.setViewportSize({
      width: viewport.width,
      height: viewport.height - keyboardHeight,
    });
    await this.page.evaluate(() => window.fakePhone.setKeyboardVisible(true));
  }

  /** Swipes the row of `element` from its center toward the start edge. */
  async swipeRow(element) {
    await element.scrollIntoViewIfNeeded();
    await waitForAnimations(this.page);
    const { y, height } = await element.boundingBox();
    const point = { x: this.variant.viewport.width / 2, y: y + height / 2 };
    const dispatchTouch = (type, touchPoints) =>
      this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

    await dispatchTouch('touchStart', [point]);
    for (let step = 0; step < SWIPE_STEP_COUNT; step += 1) {
      point.x += this.isRightToLeft ? SWIPE_STEP_WIDTH : -SWIPE_STEP_WIDTH;
      await dispatchTouch('touchMove', [point]);
    }
    // Releasing in motion starts a fling, and Chromium then suppresses the next tap.
    await waitForAnimations(this.page);
    await dispatchTouch('touchEnd', []);
  }

  getSentTexts() {
    return this.evaluateFakes(({ messenger }) => messenger.sentTexts);
  }

  expectSentTexts(expectedTexts) {
    return expect.poll(() => this.getSentTexts()).toEqual(expectedTexts);
  }

  /** Launches the app into `state`, an entry of the catalog in e2e/states/. */
  async enterState(state) {
    await this.launch(state);
    await state.runSteps(this);
    await waitForAnimations(this.page);
  }
}
