import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

export function createClipboardService() {
  return { getText, setText };
}

/** Resolves to '' when the clipboard holds no text. */
async function getText() {
  const text = await Clipboard.getString();
  // The Android module stringifies the null text of an image or a file.
  const isNonTextItem = Platform.OS === 'android' && text === 'null';
  return isNonTextItem ? '' : text;
}

function setText(text) {
  Clipboard.setString(text);
}
