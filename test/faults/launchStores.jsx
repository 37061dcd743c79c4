import { pbkdf2Sync } from 'node:crypto';
import {
  BaseNavigationContainer,
  TabRouter,
  createNavigationContainerRef,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { StoresContext } from '../../src/context/StoresContext';
import { useAppLifecycle } from '../../src/hooks/useAppLifecycle';
import { useDictation } from '../../src/hooks/useDictation';
import { createI18n } from '../../src/i18n/i18n';
import { useDraftDictation } from '../../src/screens/Compose/useDraftDictation';
import { createCryptoService } from '../../src/services/cryptoService';
import { createAppStores } from '../../src/state/appStores';
import { createFakeServices } from '../fakes/services';

jest.mock('react-native-quick-crypto', () => require('../fakes/quickCrypto'));

const i18n = createI18n(['en-US']);

/** Real AES-GCM with one PBKDF2 iteration, so that it settles in microtasks. */
export function createFastCryptoService() {
  return {
    ...createCryptoService(),
    deriveKey: async ({ passphraseBytes, salt, keyByteCount }) =>
      pbkdf2Sync(passphraseBytes, salt, 1, keyByteCount, 'sha256'),
  };
}

/** Emits real focus and blur events without the cost of rendering views. */
function HeadlessNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    TabRouter,
    props,
  );
  return (
    <NavigationContent>
      {state.routes.map(route => descriptors[route.key].render())}
    </NavigationContent>
  );
}

const Tabs = createNavigatorFactory(HeadlessNavigator)();

/** Mounts the real stores and the dictation hooks of two tabs on fakes with `data`. */
export async function launchStores(data) {
  const services = {
    ...createFakeServices(data),
    crypto: createFastCryptoService(),
  };
  const stores = createAppStores(services);
  const navigation = createNavigationContainerRef();
  const dictationByTab = {};

  function ComposeTab() {
    useAppLifecycle();
    dictationByTab.Compose = useDraftDictation();
  }

  function PhrasesTab() {
    dictationByTab.Phrases = useDictation({ onTranscript() {} });
  }

  AppState.addEventListener.mockClear();
  const { unmountAsync } = await renderAsync(
    <StoresContext value={stores}>
      <I18nextProvider i18n={i18n}>
        <BaseNavigationContainer ref={navigation}>
          <Tabs.Navigator>
            <Tabs.Screen name="Compose" component={ComposeTab} />
            <Tabs.Screen name="Phrases" component={PhrasesTab} />
          </Tabs.Navigator>
        </BaseNavigationContainer>
      </I18nextProvider>
    </StoresContext>,
  );

  return {
    ...stores,
    services,
    navigation,
    dictationByTab,
    unmountAsync,
    getDraft: stores.draftStore.getState,
    dispatch: stores.draftStore.dispatch,
    emitAppState: appState =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(appState),
      ),
  };
}
