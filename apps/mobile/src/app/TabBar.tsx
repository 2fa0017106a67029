import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Icon, Text, Touchable } from '@tracker/ui';
import { use } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/words';
import type { TabRoutes } from '@/navigation/routes';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useWords();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      className="items-center bg-card"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View role="tablist" className="w-full max-w-page flex-row">
        {state.routes.map((route, index) => {
          const key = route.name.toLowerCase() as Lowercase<keyof TabRoutes>;
          const isActive = index === state.index;
          const tone = isActive ? 'flame-text' : 'ink-faint';
          return (
            <Touchable
              key={route.key}
              role="tab"
              repeats
              aria-selected={isActive}
              testID={`tab-${key}`}
              onPress={() => navigation.navigate(route.name)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
            >
              <Icon name={key} colour={tone} size={24} />
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.${key}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
