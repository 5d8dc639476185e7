import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from './device/device';
import { useSettings } from './hooks/useSettings';
import { Navigation } from './navigation/Navigation';
import { useDevice } from './providers/servicesContext';
import { ServicesProvider } from './providers/ServicesProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { TodayProvider } from './providers/TodayProvider';
import { FatalErrorScreen } from './screens/FatalErrorScreen';

function ErrorFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <FatalErrorScreen error={error} onRetry={resetErrorBoundary} />
    </ThemeProvider>
  );
}

function ThemedNavigation(): ReactElement {
  const { system } = useDevice();
  const { appearance } = useSettings();
  useEffect(() => system.setAppearance(appearance), [system, appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <Navigation />
    </ThemeProvider>
  );
}

export function App({ device }: { device: Device }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary
            FallbackComponent={ErrorFallback}
            onError={(error) => device.system.logError('Unrecoverable error', error)}
          >
            <ServicesProvider device={device}>
              <TodayProvider>
                <ThemedNavigation />
              </TodayProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
