import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// Entries are identified by `service`, but Android rejects an empty username.
const USERNAME = 'passphrase';

/** One keychain entry per key, with the key's id as its service name. */
export function createSecretsService() {
  return { getPassphrase, setPassphrase, removePassphrase, listKeyIds };
}

/** Resolves to null when `keyId` has no entry; rejects when the read fails. */
async function getPassphrase(keyId) {
  const credentials = await getGenericPassword({ service: keyId });
  return credentials ? credentials.password : null;
}

async function setPassphrase(keyId, passphrase) {
  const result = await setGenericPassword(USERNAME, passphrase, {
    service: keyId,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`The keychain did not store the entry for keyId ${keyId}.`);
  }
}

/** Also resolves when `keyId` has no entry. */
async function removePassphrase(keyId) {
  const isRemoved = await resetGenericPassword({ service: keyId });
  if (!isRemoved) {
    throw new Error(
      `The keychain did not remove the entry for keyId ${keyId}.`,
    );
  }
}

function listKeyIds() {
  return getAllGenericPasswordServices();
}
