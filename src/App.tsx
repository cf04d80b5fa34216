import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createRuntime } from '@/actions/runtime';
import { StartupLoader } from '@/components/startup/StartupLoader';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { TypefaceProvider } from '@/contexts/TypefaceContext';
import { i18n } from '@/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { reportError } from '@/services/reportError';
import type { Services } from '@/services/services';

export function App({ services }: { services: Services }): ReactElement {
  const [runtime] = useState(() => createRuntime(services));

  function handleRenderError(error: Error): void {
    reportError(services, error);
    // A sheet that threw would throw again on retry.
    runtime.sheetStore.setState({ entries: [] });
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <ThemeProvider>
              <TypefaceProvider>
                <StartupLoader>
                  <ErrorBoundary onError={handleRenderError}>
                    <RootNavigator />
                  </ErrorBoundary>
                </StartupLoader>
                <ToastHost />
              </TypefaceProvider>
            </ThemeProvider>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
