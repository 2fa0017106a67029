import { EnterKeyLabels } from '@tracker/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/device/keyboard';
import { useWords, WordsProvider } from '@/i18n/words';
import { ConfirmHost } from './ConfirmHost';
import { CrashBoundary } from './CrashBoundary';
import { useLaunchStage } from './launch';
import { Navigator } from './Navigator';
import { OpenElsewhere } from './OpenElsewhere';
import { Toasts } from './Toasts';

function Keyboard({ children }: { children: ReactNode }) {
  const { t } = useWords();
  return (
    <EnterKeyLabels value={{ next: t('live.next'), done: t('common.done') }}>
      <KeyboardRoot>{children}</KeyboardRoot>
    </EnterKeyLabels>
  );
}

export function App() {
  const stage = useLaunchStage();
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WordsProvider>
          <Keyboard>
            <CrashBoundary>
              {stage === 'ready' && <Navigator />}
              {stage === 'elsewhere' && <OpenElsewhere />}
              <ConfirmHost />
            </CrashBoundary>
          </Keyboard>
          <Toasts />
        </WordsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
