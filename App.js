import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import DisplayProvider from './src/components/app/DisplayProvider';
import ErrorBoundary from './src/components/common/ErrorBoundary';
import ToastHost from './src/components/common/ToastHost';
import { FONT_ASSETS } from './src/constants/fonts';
import { useConnectivityUpdates } from './src/hooks/syncQueries';
import { useClockUpdates } from './src/hooks/useClock';
import { ServicesContext } from './src/hooks/useServices';
import i18n from './src/locales';
import RootNavigator from './src/navigation/RootNavigator';
import { createQueryClient } from './src/session/queryClient';
import { useSessionStore } from './src/store/sessionStore';

SplashScreen.preventAutoHideAsync();

const App = ({ services }) => {
  // Serves the sign-in screens; each user session brings its own client.
  const [signedOutQueryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionLoading = useSessionStore((state) => state.status === 'loading');
  const canRender = areFontsLoaded || fontError !== null;

  useClockUpdates();
  useConnectivityUpdates(services.api.baseUrl);

  useEffect(() => {
    services.sessionManager.restoreSession();
  }, [services]);

  useEffect(() => {
    if (canRender && !isSessionLoading) SplashScreen.hide();
  }, [canRender, isSessionLoading]);

  if (!canRender) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DisplayProvider>
            <I18nextProvider i18n={i18n}>
              <ServicesContext value={services}>
                <QueryClientProvider client={signedOutQueryClient}>
                  <StatusBar style="auto" />
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </QueryClientProvider>
              </ServicesContext>
            </I18nextProvider>
          </DisplayProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
