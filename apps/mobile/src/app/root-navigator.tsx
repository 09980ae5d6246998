import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { useOptionalHome, useOptionalUser, useServices } from '../data/index.ts';
import { AlertsProvider } from '../features/notices/alerts-provider.tsx';
import { IconButton, typography, useTheme } from '../ui/index.ts';
import type { Theme } from '../ui/theme.ts';
import { useGoBack, type StackParamList } from './navigation.ts';
import { canOpenScreen, createLinking, getFirstScreen, SCREENS } from './routes.ts';
import { renderInErrorBoundary } from './screen-error-boundary.tsx';
import { TabNavigator } from './tab-navigator.tsx';

const Stack = createNativeStackNavigator<StackParamList>();

// The typeface of `Text`, which React Navigation's defaults do not match everywhere.
const NAVIGATION_FONTS = {
  regular: { fontFamily: 'System', fontWeight: '400' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: '600' },
  heavy: { fontFamily: 'System', fontWeight: '700' },
} as const;

function toNavigationTheme({ isDark, colors }: Theme) {
  const { text, background, card, hairline, danger } = colors;
  return {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: { primary: text, text, background, card, border: hairline, notification: danger },
  };
}

function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={useGoBack()} />;
}

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useTheme();
  const { linkPrefixes } = useServices();
  const user = useOptionalUser();
  const home = useOptionalHome();

  // When every open screen is removed, the stack falls back to the first one that is declared.
  const firstScreen = getFirstScreen(user !== null, home);
  const screens = SCREENS.filter((screen) => canOpenScreen(screen, user !== null, home)).sort(
    (first, second) => Number(second.name === firstScreen) - Number(first.name === firstScreen),
  );

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      linking={createLinking(linkPrefixes, home !== undefined)}
    >
      <AlertsProvider>
        <Stack.Navigator
          // Opens a link that needed a session once the user has signed in.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenLayout={renderInErrorBoundary}
          screenOptions={({ route }) => ({
            // Otherwise, on iOS 26, dragging a slider or a chart to the right goes back.
            fullScreenGestureEnabled: false,
            headerBackButtonDisplayMode: 'minimal',
            headerLeft: route.name === firstScreen ? undefined : () => <BackButton />,
            headerShadowVisible: false,
            headerStyle: { backgroundColor: theme.colors.background },
            headerTitleAlign: 'center',
            headerTitleStyle: typography.heading,
          })}
        >
          {/* Another user or home closes every screen. */}
          <Stack.Group navigationKey={`${user?.id} ${home?.id}`}>
            {home && (
              <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
            )}
            {screens.map(({ name, component, title, headerShown = true }) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={{ title: t(title), headerShown }}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </AlertsProvider>
    </NavigationContainer>
  );
}
