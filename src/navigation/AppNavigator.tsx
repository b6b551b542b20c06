import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import ConfirmScreen from '../screens/confirm/ConfirmScreen';
import CustomStyleEditorScreen from '../screens/customStyles/CustomStyleEditorScreen';
import CustomStylesScreen from '../screens/customStyles/CustomStylesScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import IdeaDetailScreen from '../screens/ideaDetail/IdeaDetailScreen';
import IdeasScreen from '../screens/ideas/IdeasScreen';
import NightEditorScreen from '../screens/nightEditor/NightEditorScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import LicencesScreen from '../screens/settings/LicencesScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import VoiceSetupScreen from '../screens/settings/VoiceSetupScreen';
import TemplatesScreen from '../screens/templates/TemplatesScreen';
import { useTheme } from '../theme/useTheme';
import MainTabs from './MainTabs';
import { preventScreenReordering } from './preventScreenReordering';
import { renderStackScreenLayout } from './renderScreenLayout';
import type { StackRoutes } from './routes';
import { useTonightLink } from './useTonightLink';

const Stack = createNativeStackNavigator<StackRoutes>();

/** No screen is a native modal, because a modal would cover sheets and toasts on iOS. */
export default function AppNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  useTonightLink(navigationRef);

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        UNSTABLE_router={preventScreenReordering}
        screenLayout={renderStackScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="Confirm" component={ConfirmScreen} />
        <Stack.Screen name="Ideas" component={IdeasScreen} />
        <Stack.Screen name="IdeaDetail" component={IdeaDetailScreen} />
        <Stack.Screen name="NightEditor" component={NightEditorScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="CustomStyles" component={CustomStylesScreen} />
        <Stack.Screen
          name="CustomStyleEditor"
          component={CustomStyleEditorScreen}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="VoiceSetup" component={VoiceSetupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
