import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ComposeScreen from '../screens/Compose/ComposeScreen';
import DecryptScreen from '../screens/Decrypt/DecryptScreen';
import KeysScreen from '../screens/Keys/KeysScreen';
import PhrasesScreen from '../screens/Phrases/PhrasesScreen';
import ReplacementsScreen from '../screens/Replacements/ReplacementsScreen';
import AboutScreen from '../screens/Settings/AboutScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Compose" component={ComposeScreen} />
      <Tab.Screen name="Phrases" component={PhrasesScreen} />
      <Tab.Screen name="Decrypt" component={DecryptScreen} />
      <Tab.Screen
        name="SettingsStack"
        component={SettingsNavigator}
        options={{ popToTopOnBlur: true }}
      />
    </Tab.Navigator>
  );
}

function SettingsNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Replacements" component={ReplacementsScreen} />
      <Stack.Screen name="Keys" component={KeysScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
