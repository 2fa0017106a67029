import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { palette } from '@tracker/ui';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { navigationRef, type Routes } from '@/navigation/routes';
import { ComparisonScreen } from '@/screens/analysis/ComparisonScreen';
import { BuilderScreen } from '@/screens/builder/BuilderScreen';
import { CorrectionScreen } from '@/screens/correction/CorrectionScreen';
import { EntryScreen } from '@/screens/entry/EntryScreen';
import { TrashScreen } from '@/screens/history/TrashScreen';
import { LiveScreen } from '@/screens/live/LiveScreen';
import { LineUpScreen } from '@/screens/people/LineUpScreen';
import { PeopleScreen } from '@/screens/people/PeopleScreen';
import { BackupOwnerScreen } from '@/screens/settings/BackupOwnerScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StoryScreen } from '@/screens/story/StoryScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import { ProgressScreen } from '@/screens/trend/ProgressScreen';
import { TrendScreen } from '@/screens/trend/TrendScreen';
import { takeKeptForms } from '@/stores/keptForms';
import { useLive } from '@/stores/live';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.ground } };
const IS_TABLET = Math.min(Dimensions.get('screen').width, Dimensions.get('screen').height) >= 600;
// From iOS 26 a swipe anywhere would go back, against sliders, dragged rows and the story's overlay.
const STACK_OPTIONS = {
  headerShown: false,
  fullScreenGestureEnabled: false,
  orientation: IS_TABLET ? 'all' : 'portrait_up',
  statusBarStyle: 'dark',
} as const;
// A wet thumb must not swipe the timer away.
const LIVE_OPTIONS = {
  gestureEnabled: false,
  orientation: 'default',
  statusBarStyle: 'light',
  contentStyle: { backgroundColor: palette.charcoal },
} as const;

/** Where the user was when the app was closed, if that was in the middle of something. */
function openingState(): InitialState {
  const { builder: kept, entry, correction } = takeKeptForms();
  const params = kept && { mode: kept.draft.mode, templateId: kept.templateId, kept };
  return {
    routes: [
      { name: 'Tabs' },
      ...(params ? [{ name: 'Builder', params }] : []),
      ...(entry ? [{ name: 'Entry', params: { kept: entry } }] : []),
      ...(correction
        ? [
            {
              name: 'Summary',
              params: { workoutId: correction.workoutId, personId: correction.personId },
            },
            {
              name: 'Correction',
              params: {
                workoutId: correction.workoutId,
                personId: correction.personId,
                kept: correction,
              },
            },
          ]
        : []),
      ...(useLive.getState().live ? [{ name: 'Live' }] : []),
    ],
  };
}

// `getComponent` leaves a screen's code unrun until the screen is opened.
export function Navigator() {
  const [initialState] = useState(openingState);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Builder" getComponent={() => BuilderScreen} />
        <Stack.Screen name="Live" getComponent={() => LiveScreen} options={LIVE_OPTIONS} />
        <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
        <Stack.Screen name="Correction" getComponent={() => CorrectionScreen} />
        <Stack.Screen name="Entry" getComponent={() => EntryScreen} />
        <Stack.Screen name="LineUp" getComponent={() => LineUpScreen} />
        <Stack.Screen name="People" getComponent={() => PeopleScreen} />
        <Stack.Screen name="Trend" getComponent={() => TrendScreen} />
        <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Stack.Screen name="Story" getComponent={() => StoryScreen} />
        <Stack.Screen name="Comparison" getComponent={() => ComparisonScreen} />
        <Stack.Screen name="Trash" getComponent={() => TrashScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="BackupOwner" getComponent={() => BackupOwnerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
