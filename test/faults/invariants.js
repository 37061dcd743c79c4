import { decryptPayload } from '../../src/domain/encryption';
import { createFastCryptoService } from './launchStores';
import { PASSPHRASE_BY_KEY_ID, getOutgoingWords } from './model';

function splitWords(text) {
  return text.match(/\S+/g) ?? [];
}

function isCallPending(app, methodNames) {
  return app.pendingCalls.some(call => methodNames.includes(call.methodName));
}

/** For the checks after every step, where `expect` would add half to the run time. */
function assertCondition(condition, message) {
  if (!condition) {
    throw new Error(message);
  }
}

export function assertNoLostText(model, app) {
  const { text, placeholderValues } = app.getDraft();
  const received = JSON.stringify({
    words: splitWords(text),
    placeholderValues,
  });
  const expected = JSON.stringify(model.content);
  assertCondition(
    received === expected,
    `The draft must hold ${expected}, received ${received}.`,
  );
}

export function assertMicrophoneReleased(model, app) {
  if (!app.services.speech.isListening) {
    return;
  }
  assertCondition(
    model.microphoneStatus !== 'closed',
    'The microphone is open after its dictation ended.',
  );
  assertCondition(
    app.dictationByTab[model.tabName].isListening,
    `The microphone is open, but ${model.tabName} shows no stop button.`,
  );
  // While start is pending, the permission prompt causes the background state.
  assertCondition(
    model.appState !== 'background' || isCallPending(app, ['start']),
    'The microphone is open while appState is background.',
  );
}

/** A busy status is valid only while something that will end it is in progress. */
export function assertDraftNotStuck(app) {
  const { status, location } = app.getDraft();
  assertCondition(
    status !== 'listening' || app.services.speech.isListening,
    'status is listening, but the microphone is closed.',
  );
  assertCondition(
    location?.status !== 'locating' || isCallPending(app, ['getFix']),
    'location.status is locating, but no getFix call is pending.',
  );
  assertCondition(
    status !== 'sending' ||
      isCallPending(app, ['getPassphrase', 'deriveKey', 'isInstalled', 'send']),
    'status is sending, but no service call is pending.',
  );
}

export function assertLocationAllowed(model, app) {
  const { attachLocation, location } = app.getDraft();
  assertCondition(
    !attachLocation || app.settingsStore.getState().values.locationEnabled,
    'attachLocation is true while locationEnabled is false.',
  );
  assertCondition(
    !location?.fix || location.fix === model.send?.requestedFix,
    'location.fix answers an earlier request.',
  );
}

/** Checks the `text` that the messenger received against the user's choices. */
export async function assertIntendedHandoff(model, text) {
  assertCondition(model.send, 'The handoff has no send tap of its own.');
  let plaintext = text;
  if (model.keyId !== null) {
    expect(text).toMatch(/^ENC1:[A-Za-z0-9+/]+=*$/);
    plaintext = await decryptPayload({
      crypto: createFastCryptoService(),
      passphrase: PASSPHRASE_BY_KEY_ID[model.keyId],
      payload: text.slice('ENC1:'.length),
    });
    assertCondition(plaintext, `${model.keyId} does not decrypt the handoff.`);
  }
  expect(splitWords(plaintext)).toEqual(getOutgoingWords(model));
}
