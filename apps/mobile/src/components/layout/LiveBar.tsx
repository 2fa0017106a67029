import { useIsFocused } from '@react-navigation/native';
import type { Progress } from '@tracker/core/live/progress';
import { Icon, Text, Touchable } from '@tracker/ui';
import { View } from 'react-native';
import { useTotalText } from '@/hooks/useClockText';
import { useWords } from '@/i18n/words';
import { useAppNavigation } from '@/navigation/routes';
import { useLive } from '@/stores/live';

function TotalClock({ progress }: { progress: Progress }) {
  return (
    <Text variant="heading" tone="chalk" tabular>
      {useTotalText(progress)}
    </Text>
  );
}

export function LiveBar({ className }: { className: string }) {
  const { t } = useWords();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  // A covered screen neither ticks nor renders for the workout's sake.
  const live = useLive(state => (isFocused ? state.live : undefined));
  if (!live) return null;
  const { session, progress } = live;
  return (
    <View className={`${className} px-3 py-2`}>
      <Touchable
        role="button"
        testID="live-bar"
        onPress={() => navigation.navigate('Live')}
        className="min-h-14 flex-row items-center gap-3 rounded-full bg-charcoal px-5 py-1 active:opacity-80"
      >
        <Icon name={progress.pause ? 'pause' : 'interval'} colour="flame-bright" />
        <View className="flex-1">
          <Text variant="label" tone="chalk" numberOfLines={1}>
            {session.name}
          </Text>
          <Text variant="caption" tone="chalk-soft" numberOfLines={1}>
            {t(progress.pause ? 'live.paused' : 'common.backToWorkout')}
          </Text>
        </View>
        <TotalClock progress={progress} />
      </Touchable>
    </View>
  );
}
