import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { Mode, SavedBuilder, SavedEntry } from '@tracker/core';

export type TabRoutes = {
  Home: undefined;
  /** `shownId` is a template to bring into view. */
  Templates: { shownId: string } | undefined;
  History: undefined;
  Analysis: { workoutId: string } | undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `kept` is what it held when the app was closed. */
  Builder: { mode: Mode; templateId?: string; kept?: SavedBuilder };
  Live: undefined;
  /** `isFresh` right after completion; otherwise it is the workout's detail. */
  Summary: { workoutId: string; isFresh?: boolean };
  /** `stepId` is the phase to start at. */
  Correction: { workoutId: string; stepId?: string };
  LineUp: { workoutId: string };
  People: undefined;
  Entry: { kept: SavedEntry } | undefined;
  Trend: { workoutId: string; stepId: string };
  Story: { workoutId: string };
  Comparison: { workoutIds: string[] };
  Trash: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigationRef = createNavigationContainerRef<Routes>();

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
