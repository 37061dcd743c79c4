import { encryptMessage } from '../domain/encryption';
import { buildPlaintext, countExcessCharacters } from '../domain/outgoing';

const LOCATION_TIMEOUT_MS = 10_000;

/**
 * The steps from a send button to the messenger: fill in, confirm the location,
 * then apply the ending, append the link, encrypt and hand off. The draft
 * reducer decides which step is next and rejects repeated or stale requests.
 */
export function createSendSequence({
  draftStore,
  keyStore,
  messengerStore,
  location,
  crypto,
}) {
  const { dispatch } = draftStore;
  let latestLocationRequestId = 0;

  async function requestFix() {
    const requestId = ++latestLocationRequestId;
    const result = await location.getFix(LOCATION_TIMEOUT_MS).then(
      fix => ({ status: 'confirm', fix }),
      error => ({ status: error.code }),
    );
    if (requestId === latestLocationRequestId) {
      dispatch({ type: 'locationResolved', ...result });
    }
  }

  /** Resolves to the action that ends the `sending` status. */
  async function handOffDraft(draft, fix) {
    const isEncrypted = draft.keyId !== null;
    let outgoingText = buildPlaintext({ ...draft, fix });

    const count = countExcessCharacters(outgoingText, isEncrypted);
    if (count > 0) {
      return { type: 'sendFailed', error: { code: 'too-long', count } };
    }

    if (isEncrypted) {
      const passphrase = await keyStore.readPassphrase(draft.keyId);
      if (passphrase === null) {
        return { type: 'sendFailed', isKeyUnreadable: true };
      }
      try {
        const plaintext = outgoingText;
        outgoingText = await encryptMessage({ crypto, passphrase, plaintext });
      } catch {
        return { type: 'sendFailed', error: { code: 'encryption-failed' } };
      }
    }

    const hasOpened = await messengerStore.handOffText(outgoingText);
    return { type: hasOpened ? 'handoffCompleted' : 'sendFailed' };
  }

  async function advanceSequence(action, confirmedFix = null) {
    if (!dispatch(action)) {
      return;
    }
    const draft = draftStore.getState();
    if (draft.status === 'confirmingLocation') {
      await requestFix();
    } else if (draft.status === 'sending') {
      dispatch(await handOffDraft(draft, confirmedFix));
    }
  }

  return {
    requestSend: ending => advanceSequence({ type: 'sendRequested', ending }),
    completeFilling: placeholderValues =>
      advanceSequence({ type: 'fillingCompleted', placeholderValues }),
    retryLocation: () => advanceSequence({ type: 'locationRetried' }),
    /** Replaces a fix that awaits confirmation, as the phone may have moved. */
    refreshFix() {
      if (draftStore.getState().location?.fix) {
        advanceSequence({ type: 'locationRetried' });
      }
    },
    sendWithLocation: () =>
      advanceSequence(
        { type: 'locationDecided' },
        draftStore.getState().location?.fix,
      ),
    sendWithoutLocation: () => advanceSequence({ type: 'locationDecided' }),
    cancelSend: () => dispatch({ type: 'sendCancelled' }),
  };
}
