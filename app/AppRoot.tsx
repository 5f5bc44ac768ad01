import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { renderPaperIcon, ToastHost } from '@/components/ui';
import { ServicesContext } from '@/hooks/services';
import type { AppServices } from '@/services/appServices';
import { darkTheme, lightTheme } from '@/theme';

import { CrashScreen } from './common/FallbackScreens';
import { SessionRoot } from './SessionRoot';
import { useConnectionEvents } from './useConnectionEvents';

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  const appearance = useStore(services.preferences, (preferences) => preferences.appearance);
  const systemScheme = useColorScheme();
  const isLight = (appearance === 'system' ? systemScheme : appearance) === 'light';
  useConnectionEvents();

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => services.platform.reportError(error, 'render')}
    >
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <PaperProvider theme={isLight ? lightTheme : darkTheme} settings={PAPER_SETTINGS}>
                <StatusBar style="light" />
                <SessionRoot />
                <ToastHost />
              </PaperProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
