import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/device/keyboard';
import { WordsProvider } from '@/i18n/words';
import { ConfirmHost } from './ConfirmHost';
import { CrashBoundary } from './CrashBoundary';
import { useLaunchStage } from './launch';
import { Navigator } from './Navigator';
import { OpenElsewhere } from './OpenElsewhere';
import { Toasts } from './Toasts';

export function App() {
  const stage = useLaunchStage();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WordsProvider>
          <KeyboardRoot>
            <CrashBoundary>
              {stage === 'ready' && <Navigator />}
              {stage === 'elsewhere' && <OpenElsewhere />}
              <ConfirmHost />
            </CrashBoundary>
          </KeyboardRoot>
          <Toasts />
        </WordsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
