import { inspect } from 'node:util';
import { Platform } from 'react-native';
import { linkingModule } from '../../test/native/coreModules';
import { createMessengerLauncher } from './messengerLauncher';

const BUSINESS_SCHEME = Platform.OS === 'ios' ? 'whatsapp-smb' : 'whatsapp';

const messenger = createMessengerLauncher();

function setInstalledSchemes(schemes) {
  linkingModule.canOpenURL.mockImplementation(async url =>
    schemes.some(scheme => url.startsWith(`${scheme}://`)),
  );
}

beforeEach(() => {
  linkingModule.openURL.mockReset().mockResolvedValue(true);
  setInstalledSchemes(['whatsapp']);
});

describe('isInstalled', () => {
  test.each([
    [true, 'WhatsApp', 'whatsapp'],
    [true, 'WhatsApp Business', BUSINESS_SCHEME],
    [false, 'a browser', 'https'],
  ])('is %s with only %s installed', async (expected, _appName, scheme) => {
    setInstalledSchemes([scheme]);

    await expect(messenger.isInstalled()).resolves.toBe(expected);
  });

  test('is false when canOpenURL rejects', async () => {
    linkingModule.canOpenURL.mockRejectedValue(new Error('undeclared scheme'));

    await expect(messenger.isInstalled()).resolves.toBe(false);
  });
});

describe('send', () => {
  test.each([
    ['spaces and a question mark', 'are you in?', 'are%20you%20in%3F'],
    ['an ampersand', 'a&phone=1', 'a%26phone%3D1'],
    ['a number sign', '#1', '%231'],
    ['a plus sign', 'ENC1:a+b/c=', 'ENC1%3Aa%2Bb%2Fc%3D'],
    ['a percent sign', '%20', '%2520'],
    ['a newline', 'a\nb', 'a%0Ab'],
    ['an emoji', '😀', '%F0%9F%98%80'],
    ['Arabic', 'لا', '%D9%84%D8%A7'],
    ['a lone high surrogate as U+FFFD', 'a\ud83d', 'a%EF%BF%BD'],
    ['a lone low surrogate as U+FFFD', '\ude00a', '%EF%BF%BDa'],
    ['4000 characters', 'é'.repeat(4000), '%C3%A9'.repeat(4000)],
  ])('encodes %s', async (_description, text, expected) => {
    await messenger.send(text);

    expect(linkingModule.openURL).toHaveBeenCalledWith(
      `whatsapp://send?text=${expected}`,
    );
  });

  test('uses the `whatsapp` scheme when both apps are installed', async () => {
    setInstalledSchemes([BUSINESS_SCHEME, 'whatsapp']);

    await messenger.send('hi');

    expect(linkingModule.openURL.mock.calls).toEqual([
      ['whatsapp://send?text=hi'],
    ]);
  });

  test('opens WhatsApp Business when it is the only app', async () => {
    setInstalledSchemes([BUSINESS_SCHEME]);

    await messenger.send('hi');

    expect(linkingModule.openURL).toHaveBeenCalledWith(
      `${BUSINESS_SCHEME}://send?text=hi`,
    );
  });

  test('rejects when WhatsApp was uninstalled after the last check', async () => {
    await messenger.isInstalled();
    setInstalledSchemes([]);

    await expect(messenger.send('hi')).rejects.toThrow('No installed app');
    expect(linkingModule.openURL).not.toHaveBeenCalled();
  });

  test('rejects when openURL rejects', async () => {
    linkingModule.openURL.mockRejectedValue(new Error('Unable to open URL'));

    await expect(messenger.send('hi')).rejects.toThrow('openURL failed');
  });

  test('omits the text from its error', async () => {
    linkingModule.openURL.mockImplementation(async url => {
      throw new Error(`Unable to open URL: ${url}`);
    });

    const result = await Promise.allSettled([messenger.send('confidential')]);

    expect(inspect(result, { depth: null })).not.toContain('confidential');
  });
});
