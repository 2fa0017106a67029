import { UiProvider } from '@tracker/ui';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { loadFonts } from '@/device/fonts';
import { applyLanguage } from '@/i18n/setUp';
import { restoreLiveWorkout } from '@/stores/live';
import { usePreferences } from '@/stores/preferences';
import { ConfirmHost } from './ConfirmHost';
import { CrashBoundary } from './CrashBoundary';
import { Navigator } from './Navigator';
import { Toasts } from './Toasts';

/** Runs once, outside React, so that no render error can stop a workout. */
export function launch() {
  loadFonts();
  applyLanguage(usePreferences.getState().language);
  usePreferences.subscribe(({ language }) => applyLanguage(language));
  restoreLiveWorkout();
}

export function App() {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <UiProvider>
          <CrashBoundary>
            <Navigator />
            <ConfirmHost />
          </CrashBoundary>
        </UiProvider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
