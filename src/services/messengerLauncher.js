import { Linking, Platform } from 'react-native';

// In order of preference. WhatsApp Business handles `whatsapp` on Android and
// `whatsapp-smb` on iOS. An https://wa.me link cannot detect a missing app,
// because a browser also opens it.
const URL_SCHEMES = Platform.select({
  android: ['whatsapp'],
  ios: ['whatsapp', 'whatsapp-smb'],
});

export function createMessengerLauncher() {
  return { isInstalled, send };
}

/** Never rejects. */
async function isInstalled() {
  return (await findInstalledScheme()) !== null;
}

/** Resolves when WhatsApp opens, which does not mean that `text` was sent. */
async function send(text) {
  const scheme = await findInstalledScheme();
  if (scheme === null) {
    throw new Error('No installed app handles a WhatsApp URL scheme.');
  }

  // encodeURIComponent throws on a lone surrogate.
  const encodedText = encodeURIComponent(text.toWellFormed());
  try {
    await Linking.openURL(`${scheme}://send?text=${encodedText}`);
  } catch {
    // The native error quotes the URL, so rethrowing it could log `text`.
    throw new Error(`Linking.openURL failed for the scheme "${scheme}".`);
  }
}

async function findInstalledScheme() {
  for (const scheme of URL_SCHEMES) {
    if (await canOpenScheme(scheme)) {
      return scheme;
    }
  }
  return null;
}

async function canOpenScheme(scheme) {
  try {
    return await Linking.canOpenURL(`${scheme}://send`);
  } catch {
    return false;
  }
}
