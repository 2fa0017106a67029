import { Button } from '@tracker/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buzz } from '@/device/haptics';

const HOLD_MS = 800;
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

/** Takes every touch, and Android's Back, while the clocks stay in view. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  const [isHeld, setIsHeld] = useState(false);
  function hold() {
    buzz('toggle');
    setIsHeld(true);
  }

  return (
    <View className="absolute inset-0 justify-end" onStartShouldSetResponder={() => true}>
      <View className="bg-charcoal" style={{ paddingBottom: bottom }}>
        <View className="h-47 w-full max-w-page justify-center self-center px-4">
          <Button
            look={isHeld ? 'primary' : 'light'}
            className="min-h-24"
            icon="lock"
            label={t(isHeld ? 'live.letGo' : 'live.unlock')}
            testID="live-unlock"
            delayLongPress={HOLD_MS}
            onLongPress={hold}
            allowsSliding
            onPressOut={() => isHeld && onUnlock()}
            accessibilityActions={SCREEN_READER_ACTIONS}
            onAccessibilityAction={onUnlock}
          />
        </View>
      </View>
    </View>
  );
}
