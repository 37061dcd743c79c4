import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { ToastHost } from '../components/ToastHost';
import { useStores } from '../context/StoresContext';
import { useTheme } from '../context/ThemeContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import KeyEditorScreen from '../screens/Keys/KeyEditorScreen';
import PhraseEditorScreen from '../screens/Phrases/PhraseEditorScreen';
import ReplacementEditorScreen from '../screens/Replacements/ReplacementEditorScreen';
import SpeechLanguageScreen from '../screens/SpeechLanguage/SpeechLanguageScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  const isLoading = useStore(
    useStores().settingsStore,
    state => state.status === 'loading',
  );
  useAppLifecycle();

  // The settings decide the theme, so the native background shows until then.
  if (isLoading) {
    return null;
  }

  const isDark = scheme === 'dark';
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme} direction={i18n.dir()}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SpeechLanguage" component={SpeechLanguageScreen} />
        <Stack.Screen name="PhraseEditor" component={PhraseEditorScreen} />
        <Stack.Screen
          name="ReplacementEditor"
          component={ReplacementEditorScreen}
        />
        <Stack.Screen name="KeyEditor" component={KeyEditorScreen} />
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
