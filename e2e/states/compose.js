import { expect } from '@playwright/test';
import { MAX_OUTGOING_LENGTH } from '../../src/domain/limits';
import {
  dictateSampleMessage,
  openKeySheet,
  selectKey,
  tapSend,
} from '../support/composeActions';

const SPEECH_ERROR_CODES = [
  'no-speech',
  'language-unavailable',
  'permission-denied',
  'recognition-failed',
];
const SHORT_WINDOW_HEIGHT = 667;

function createSpeechErrorState(errorCode) {
  return {
    name: `compose-${errorCode}`,
    // This notice has the longest text.
    isMain: errorCode === 'permission-denied',
    async runSteps(app) {
      await app.startDictation();
      await app.evaluateFakes(
        ({ speech }, code) => speech.emitError(code),
        errorCode,
      );
      await app.expectText(`speechErrors.${errorCode}.title`);
    },
  };
}

/** The Compose states that leave the window's size unchanged. */
export const FULL_WINDOW_COMPOSE_STATES = [
  {
    name: 'compose-idle',
    isMain: true,
    runSteps: app => expect(app.messageInput).toBeEmpty(),
  },
  {
    name: 'compose-first-launch',
    parameters: { dataset: 'empty' },
    async runSteps(app) {
      await expect(app.messageInput).toBeEmpty();
      await expect(app.getByRole('switch', 'location.chip')).toBeHidden();
    },
  },
  {
    name: 'compose-listening',
    isMain: true,
    async runSteps(app) {
      await app.startDictation();
      await app.emitPartialResult(app.sample.message);
      await app.expectLiteralText(app.sample.message);
    },
  },
  {
    name: 'compose-redo-offered',
    isMain: true,
    async runSteps(app) {
      await dictateSampleMessage(app);
      await app.tapButton('common.deleteWord');
      await app.tapButton('compose.undo');
      await expect(app.getButton('compose.redo')).toBeVisible();
    },
  },
  {
    name: 'compose-editing',
    isMain: true,
    async runSteps(app) {
      await dictateSampleMessage(app);
      await expect(app.messageInput).toHaveValue(app.sample.message);
    },
  },
  {
    name: 'compose-replacements',
    async runSteps(app) {
      await app.dictateText('See you for the banana at my address');
      await app.expectText('compose.replaced');
    },
  },
  {
    name: 'compose-over-limit',
    async runSteps(app) {
      const count = 25;
      await app.messageInput.fill(
        ''.padEnd(MAX_OUTGOING_LENGTH + count, `${app.sample.message}. `),
      );
      await app.expectText('draftErrors.too-long', { count });
    },
  },
  {
    name: 'compose-key-sheet',
    isMain: true,
    async runSteps(app) {
      await openKeySheet(app);
      await app.overlay.expectHeading('keys.choose');
    },
  },
  {
    name: 'compose-key-selected',
    async runSteps(app) {
      await dictateSampleMessage(app);
      await selectKey(app, 'Family');
      await expect(
        app.getButton('keys.chip', { label: 'Family' }),
      ).toBeVisible();
    },
  },
  {
    name: 'compose-key-unusable',
    async runSteps(app) {
      await app.configureFake('secrets', { failsReads: true });
      await dictateSampleMessage(app);
      await selectKey(app, 'Family');
      await tapSend(app);
      await app.expectText('keys.unusableTitle');
    },
  },
  {
    name: 'compose-sending',
    async runSteps(app) {
      await app.suspendFake('messenger', 'send');
      await dictateSampleMessage(app);
      await tapSend(app);
      await app.expectBusyButton('endings.none.send');
    },
  },
  {
    name: 'compose-restore-offered',
    async runSteps(app) {
      await dictateSampleMessage(app);
      await tapSend(app);
      await expect(app.getButton('compose.restore')).toBeVisible();
    },
  },
  {
    name: 'compose-messenger-missing',
    isMain: true,
    async runSteps(app) {
      await dictateSampleMessage(app);
      await app.evaluateFakes(({ messenger }) => messenger.setInstalled(false));
      await tapSend(app);
      await app.expectText('messenger.requiredTitle');
    },
  },
  ...SPEECH_ERROR_CODES.map(createSpeechErrorState),
];

export const COMPOSE_STATES = [
  ...FULL_WINDOW_COMPOSE_STATES,
  {
    name: 'compose-keyboard',
    isMain: true,
    async runSteps(app) {
      await dictateSampleMessage(app);
      await app.openKeyboard(app.messageInput);
      await expect(app.page.getByRole('tablist')).toBeHidden();
    },
  },
  {
    name: 'compose-compact',
    async runSteps(app) {
      await dictateSampleMessage(app);
      await app.page.setViewportSize({
        width: app.variant.viewport.width,
        height: SHORT_WINDOW_HEIGHT,
      });
      const caption = app.getLiteralText(app.translate('compose.tapToAdd'));
      await expect(caption).toBeHidden();
    },
  },
];
