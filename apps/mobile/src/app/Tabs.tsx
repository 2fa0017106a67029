import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Digest } from '@tracker/core/results/digest';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TabDigests } from '@/hooks/useDigests';
import type { TabRoutes } from '@/navigation/routes';
import { AnalysisScreen } from '@/screens/analysis/AnalysisScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { TemplatesScreen } from '@/screens/templates/TemplatesScreen';
import { useHistory } from '@/stores/history';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

// Not `useNavigationState`, which hears of a change one render late.
const ChosenTab = createContext<string | undefined>(undefined);

/** Follows the history only while it is the chosen tab, so that Finish does not render them all. */
function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const isChosen = use(ChosenTab) === name;
  const [seen, setSeen] = useState<readonly Digest[]>();
  const digests = useHistory(history => (isChosen ? history.digests : seen));
  if (digests !== seen) setSeen(digests);
  return (
    // A browser would go on painting it, and give its controls the focus.
    <View className={`flex-1 ${isChosen ? '' : 'web:[content-visibility:hidden]'}`}>
      <TabDigests value={digests}>{children}</TabDigests>
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <ChosenTab value={state.routeNames[state.index]}>{children}</ChosenTab>
      )}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Templates" getComponent={() => TemplatesScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="Analysis" getComponent={() => AnalysisScreen} />
    </Tab.Navigator>
  );
}
