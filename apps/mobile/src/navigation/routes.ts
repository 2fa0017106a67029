import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  LineUp,
  SavedBuilder,
  SavedCorrection,
  SavedEntry,
} from '@tracker/core/formats/draftSchemas';
import type { Mode, Person } from '@tracker/core/formats/schemas';
import type { Address } from '@tracker/core/results/result';

export type TabRoutes = {
  Home: undefined;
  /** `shownId` is a template to bring into view. */
  Templates: { shownId: string } | undefined;
  History: undefined;
  /** `addresses` start a choice of workouts to compare. */
  Analysis: { addresses: Address[] } | undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `kept` is what a form held when the app was closed. */
  Builder: { mode: Mode; templateId?: string; people?: LineUp; kept?: SavedBuilder };
  Live: undefined;
  /** `isFresh` right after completion; otherwise it is the workout's detail. */
  Summary: Address & { isFresh?: boolean };
  /** `stepId` is the phase to start at. */
  Correction: Address & { kept?: SavedCorrection; stepId?: string };
  LineUp: Address;
  People: undefined;
  Entry: { kept: SavedEntry } | undefined;
  Trend: Address & { stepId: string };
  /** `work` is what `resultsAt` takes. `people` are shown first, if they have any. */
  Progress: { work: string; people: readonly Person[]; title?: string };
  Story: Address;
  Comparison: { addresses: Address[] };
  Trash: undefined;
  Settings: undefined;
  BackupOwner: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigationRef = createNavigationContainerRef<Routes>();

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
