import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { ServicesContext } from './context/ServicesContext';
import { StoresContext } from './context/StoresContext';
import { ThemeProvider } from './context/ThemeContext';
import { createI18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppStores } from './state/appStores';

export default function App({ services }) {
  const [stores] = useState(() => createAppStores(services));
  const [i18n] = useState(() => createI18n(services.device.getLanguageTags()));

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <CrashBoundary>
                  <RootNavigator />
                </CrashBoundary>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
