import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createClipboardService } from './clipboardService';
import { createCryptoService } from './cryptoService';
import { createDeviceService } from './deviceService';
import { createLocationService } from './locationService';
import { createMessengerLauncher } from './messengerLauncher';
import { createSecretsService } from './secretsService';
import { createSpeechService } from './speech/speechService';

const DATABASE_NAME = 'sayso';

/** The `services` prop of <App> on a phone. */
export function createNativeServices() {
  return {
    clipboard: createClipboardService(),
    crypto: createCryptoService(),
    device: createDeviceService(),
    location: createLocationService(),
    messenger: createMessengerLauncher(),
    secrets: createSecretsService(),
    speech: createSpeechService(),
    storage: createAsyncStorage(DATABASE_NAME),
  };
}
