import { showsSheet } from '@tracker/core/live/session';
import { SlideToAct, Text, Touchable } from '@tracker/ui';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_CLASS } from '@/components/layout/Screen';
import { buzz } from '@/device/haptics';
import { useWords } from '@/i18n/words';
import { moveOn } from './finish';
import { useLiveLayout } from './layout';
import { useAllows, useShown } from './useShown';

const HOLD_MS = 800;
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

/** Takes every touch, and Android's Back, while the clocks stay in view. A long hold is Next. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useWords();
  const { bottom, right } = useSafeAreaInsets();
  const { sideWidth } = useLiveLayout();
  const contacts = useRef(0);
  const acts = useAllows('next');
  const awaitsValue = useShown(({ progress }) => showsSheet(progress) && !progress.pause);
  const next = () => moveOn(t, 'next');
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  function unlock() {
    buzz('toggle');
    onUnlock();
  }

  // Beside another contact it is a grip or, on Android, a touch that was meant for the slider.
  function nextIfAlone() {
    if (contacts.current <= 1) next();
  }

  // Both lie where the controls were.
  const place = {
    className: `px-4 ${sideWidth ? 'self-end' : PAGE_CLASS}`,
    style: { width: sideWidth, marginRight: right },
  };
  return (
    <View
      className="absolute inset-0 web:touch-none"
      style={{ paddingBottom: bottom + 12 }}
      testID="live-locked"
      onTouchStart={({ nativeEvent }) => (contacts.current = nativeEvent.touches.length)}
    >
      <Touchable
        allowsSliding
        role="button"
        testID="live-hold"
        aria-label={t('live.holdForNext')}
        aria-disabled={!acts}
        className="flex-1 justify-end pb-8"
        delayLongPress={HOLD_MS}
        onLongPress={nextIfAlone}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={next}
      >
        <View {...place}>
          <Text variant="dialog" tone="chalk" className="text-center">
            {acts ? t('live.holdForNext') : awaitsValue && t('live.unlockForValue')}
          </Text>
        </View>
      </Touchable>
      <View {...place}>
        <SlideToAct icon="lock" label={t('live.unlock')} testID="live-unlock" onAct={unlock} />
      </View>
    </View>
  );
}
