import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppContext } from './components/appState';
import { DialogLayer } from './components/dialog/DialogLayer';
import { Toasts } from './components/shell/Toasts';
import { routes } from './routes';
import { launchApp, type App } from './state/app';
import type { Devices } from './state/Devices';
import { themed, ThemeProvider, useSheet } from './theme/theme';
import { FONT_FILES } from './theme/typography';

function Shell({ launching }: { launching: Promise<App> }) {
  const styles = useSheet(sheets);
  const [app, setApp] = useState<App | null>(null);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => void launching.then(setApp), [launching]);
  if (!app || !(fontsLoaded || fontError)) return null;

  return (
    <AppContext value={app}>
      <GestureHandlerRootView style={styles.ground}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <DialogLayer>
            <SafeAreaView
              edges={['top', 'left', 'right']}
              onLayout={SplashScreen.hide}
              style={styles.ground}>
              <ExpoRoot context={routes} />
            </SafeAreaView>
          </DialogLayer>
          <Toasts />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

/** Launches the app on these devices, and returns the component that shows it. */
export function createRoot(devices: Devices) {
  void SplashScreen.preventAutoHideAsync();
  const launching = launchApp(devices);
  return function Root() {
    return (
      <ThemeProvider>
        <Shell launching={launching} />
      </ThemeProvider>
    );
  };
}

const sheets = themed((colors) => ({ ground: { flex: 1, backgroundColor: colors.ground } }));
