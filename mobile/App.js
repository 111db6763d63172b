import './src/i18n';

import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {AppNavigator} from './navigation/AppNavigator';
import {CrashScreen} from './screens/account/CrashScreen';
import {LaunchScreen} from './screens/auth/LaunchScreen';
import {queryClient} from './src/api/queryClient';
import {useReviewPrompt} from './src/hooks/useReviewPrompt';
import {ServicesContext} from './src/services/ServicesContext';
import {startApp} from './src/startApp';
import {AppThemeProvider} from './src/theme';

function AppContent({services}) {
  const [isStarted, setIsStarted] = useState(false);
  const {showBoundary} = useErrorBoundary();
  useReviewPrompt();

  useEffect(() => {
    startApp(services).then(() => setIsStarted(true), showBoundary);
  }, [services, showBoundary]);

  return isStarted ? <AppNavigator /> : <LaunchScreen />;
}

export function App({services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <AppThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AppContent services={services} />
              </ErrorBoundary>
            </AppThemeProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
