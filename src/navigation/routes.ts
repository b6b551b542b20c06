import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FoodRow } from '../domain/confirmation/types';
import type { CustomStyle, Idea } from '../domain/ideas/types';
import type { LocalDate } from '../domain/planning/types';

export type TabRoutes = {
  Tonight: undefined;
  /** `shouldAppend` adds the photo's foods to the current list instead of starting a new one. */
  Scan: { shouldAppend: boolean } | undefined;
  /** `date` is any date in the week to display. */
  Week: { date: LocalDate } | undefined;
  Favourites: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Confirm: undefined;
  Ideas: { rows: FoodRow[] };
  /** `shouldShowSteps` opens the screen scrolled to the steps. */
  IdeaDetail: { idea: Idea; shouldShowSteps?: boolean };
  NightEditor: { date: LocalDate };
  History: undefined;
  /** `weekStartDate` is the initial target week. It defaults to the current week. */
  Templates: { weekStartDate: LocalDate } | undefined;
  CustomStyles: undefined;
  CustomStyleEditor: { customStyle: CustomStyle } | undefined;
  Paywall: undefined;
  Privacy: undefined;
  Licences: undefined;
  VoiceSetup: undefined;
};

export type StackRouteProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
