import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { createRuntime, restoreState, RuntimeContext } from '../data/runtime.ts';
import { chooseLanguage, initI18n } from '../locales/i18n.ts';
import type { Services } from '../platform/services.ts';
import { ConfirmProvider } from '../ui/confirm.tsx';
import { BaseLayer } from '../ui/overlay.tsx';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme.ts';
import { LocaleProvider } from './locale-provider.tsx';
import { RootNavigator } from './root-navigator.tsx';
import { SessionProvider } from './session-provider.tsx';

export function createApp(services: Services): ComponentType {
  initI18n(chooseLanguage(services.getSystemLocale().languageTags));
  const runtime = createRuntime(services);
  void restoreState(runtime);

  return function App() {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeContext value={theme}>
            <RuntimeContext value={runtime}>
              <StoreProvider store={runtime.store}>
                <BaseLayer>
                  <SessionProvider>
                    <LocaleProvider>
                      <ConfirmProvider>
                        <RootNavigator />
                      </ConfirmProvider>
                    </LocaleProvider>
                  </SessionProvider>
                </BaseLayer>
              </StoreProvider>
            </RuntimeContext>
            <StatusBar style="auto" />
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
