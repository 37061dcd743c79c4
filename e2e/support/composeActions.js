import { ENDINGS } from '../../src/domain/endings';

export function dictateSampleMessage(app) {
  return app.dictateText(app.sample.message);
}

export function openKeySheet(app) {
  return app.tapButton('keys.chip', { label: app.translate('keys.none') });
}

export async function selectKey(app, label) {
  await openKeySheet(app);
  await app.overlay.root.getByRole('radio', { name: label }).tap();
  await app.waitForOverlayToClose();
}

export function getWordButton(app, word) {
  return app.overlay.root.getByRole('button', { name: word, exact: true });
}

/** Opens Fix words and taps `word`. */
export async function selectWord(app, word) {
  await app.tapButton('fixWords.title');
  await getWordButton(app, word).tap();
}

export function tapSend(app) {
  return app.tapButton('endings.none.send');
}

export async function requestSendWithLocation(app) {
  await dictateSampleMessage(app);
  await app.getByRole('switch', 'location.chip').tap();
  await tapSend(app);
}

/** Returns the microphone and the four send buttons. */
export function getMainControls(app) {
  return [
    app.getButton('dictation.start').or(app.getButton('dictation.stop')),
    ...ENDINGS.map(ending => app.getButton(`endings.${ending}.send`)),
  ];
}
