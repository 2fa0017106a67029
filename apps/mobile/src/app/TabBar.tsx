import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Icon, Text, Touchable } from '@tracker/ui';
import { use } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import type { TabRoutes } from '@/navigation/routes';

type TabProps = Pick<BottomTabBarProps, 'navigation'> & { name: string; isActive: boolean };

function Tab({ name, isActive, navigation }: TabProps) {
  const { t } = useWords();
  const key = name.toLowerCase() as Lowercase<keyof TabRoutes>;
  const tone = isActive ? 'flame-text' : 'ink-faint';
  return (
    <Touchable
      role="tab"
      repeats
      aria-selected={isActive}
      testID={`tab-${key}`}
      onPress={() => navigation.navigate(name)}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon name={key} colour={tone} size={24} />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {t(`common.${key}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      className="items-center bg-card"
      style={{ paddingBottom: insets.bottom }}
      // A browser measures it as 0 under each pushed screen.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
    >
      <View role="tablist" className="w-full max-w-page flex-row">
        {state.routeNames.map((name, index) => (
          <Tab key={name} name={name} isActive={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
