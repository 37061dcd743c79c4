import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { decryptPayload, extractPayloads } from '../../domain/encryption';
import {
  MAX_DECRYPT_INPUT_LENGTH,
  MAX_DECRYPT_MESSAGE_COUNT,
} from '../../domain/limits';

/** `plaintexts` has one entry per message: null where decryption failed. */
const NO_OUTCOME = { isDecrypting: false, errorCode: null, plaintexts: [] };

/** The Decrypt screen's state. Leaving the tab clears it. */
export function useDecryption() {
  const { clipboard, crypto } = useServices();
  const { keyStore } = useStores();
  const [input, setInput] = useState('');
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const latestRequestId = useRef(0);

  /** Shows `changes` and returns a check for whether a later call followed. */
  const replaceOutcome = useCallback(changes => {
    const requestId = ++latestRequestId.current;
    setOutcome({ ...NO_OUTCOME, ...changes });
    return () => requestId !== latestRequestId.current;
  }, []);

  const changeInput = useCallback(
    text => {
      if (text.length > MAX_DECRYPT_INPUT_LENGTH) {
        replaceOutcome({ errorCode: 'input-too-long' });
      } else {
        replaceOutcome();
        setInput(text);
      }
    },
    [replaceOutcome],
  );

  // Not the screen's focus, which the key editor also takes.
  const isTabActive = useNavigationState(
    ({ routes, index }) => routes[index].name === 'Decrypt',
  );
  useEffect(() => {
    if (!isTabActive) {
      changeInput('');
    }
  }, [isTabActive, changeInput]);

  async function pasteInput() {
    const isStale = replaceOutcome();
    const text = await clipboard.getText().catch(() => '');
    if (isStale()) {
      return;
    }
    if (text === '') {
      replaceOutcome({ errorCode: 'clipboard-empty' });
    } else {
      changeInput(text);
    }
  }

  async function computeOutcome(keyId) {
    const payloads = extractPayloads(input);
    if (payloads.length === 0) {
      return { errorCode: 'not-encrypted' };
    }
    if (payloads.length > MAX_DECRYPT_MESSAGE_COUNT) {
      return { errorCode: 'too-many-messages' };
    }
    const passphrase = await keyStore.readPassphrase(keyId);
    if (passphrase === null) {
      return { errorCode: 'key-unusable' };
    }
    const plaintexts = await Promise.all(
      payloads.map(payload => decryptPayload({ crypto, passphrase, payload })),
    );
    return { plaintexts };
  }

  async function decryptInput(keyId) {
    const isStale = replaceOutcome({ isDecrypting: true });
    const result = await computeOutcome(keyId).catch(() => ({
      errorCode: 'decryption-failed',
    }));
    if (!isStale()) {
      replaceOutcome(result);
    }
  }

  return {
    ...outcome,
    input,
    changeInput,
    pasteInput,
    decryptInput,
    clearOutcome: () => replaceOutcome(),
  };
}
