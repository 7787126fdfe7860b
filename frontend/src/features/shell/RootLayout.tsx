import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { ConfirmationDialog } from './ConfirmationDialog';
import { OfflineBanner } from './OfflineBanner';
import { SessionNavigator } from './SessionNavigator';
import { ToastHost } from './ToastHost';
import { monitorConnectivity } from '../../services/connectivity';
import { restoreLanguage } from '../../services/language';
import { useServices } from '../../services/ServicesContext';
import { SessionUidContext, subscribeToSession, type Session } from '../../services/session';
import { colors, fontAssets } from '../../theme';
import { paperTheme } from '../../theme/paperTheme';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [session, setSession] = useState<Session | null>(null);
  const isReady = session !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => void restoreLanguage(), []);
  useEffect(() => monitorConnectivity(services), [services]);
  useEffect(() => subscribeToSession(services.backend, setSession), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <OfflineBanner />
          <QueryClientProvider key={session.uid} client={session.queryClient}>
            <SessionUidContext value={session.uid}>
              <SessionNavigator />
            </SessionUidContext>
          </QueryClientProvider>
          <ConfirmationDialog />
          <ToastHost />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
