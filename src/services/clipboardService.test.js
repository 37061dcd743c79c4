import { Platform } from 'react-native';
import { clipboardModule } from '../../test/native/clipboardModule';
import { createClipboardService } from './clipboardService';

const clipboard = createClipboardService();

test.each([' ENC1:abc=\n', 'null and void', ''])(
  'reads %j unchanged',
  async text => {
    clipboardModule.getString.mockResolvedValue(text);

    await expect(clipboard.getText()).resolves.toBe(text);
  },
);

test('reads "null" as a non-text item on Android only', async () => {
  clipboardModule.getString.mockResolvedValue('null');

  await expect(clipboard.getText()).resolves.toBe(
    Platform.select({ android: '', ios: 'null' }),
  );
});

test('writes the text unchanged', () => {
  clipboard.setText(' olá\n');

  expect(clipboardModule.setString).toHaveBeenCalledWith(' olá\n');
});
