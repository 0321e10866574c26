/** The routes of the tab bar and of the stack inside each tab. */
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { GuideParamList } from './routes/guideRoutes';
import type { IdentifyParamList } from './routes/identifyRoutes';
import type { JournalParamList } from './routes/journalRoutes';
import type { MediaParamList } from './routes/mediaRoutes';
import type { ParkParamList } from './routes/parkRoutes';
import type { RulerParamList } from './routes/rulerRoutes';
import type { SpeciesParamList } from './routes/speciesRoutes';
import type { TrackParamList } from './routes/trackRoutes';

export type StackParamList = GuideParamList &
  IdentifyParamList &
  JournalParamList &
  MediaParamList &
  ParkParamList &
  RulerParamList &
  SpeciesParamList &
  TrackParamList;

export type RouteName = keyof StackParamList;

export type TabName =
  | 'AnimalsTab'
  | 'IdentifyTab'
  | 'ParksTab'
  | 'GuidesTab'
  | 'JournalTab';

export type TabParamList = Record<
  TabName,
  NavigatorScreenParams<StackParamList> | undefined
>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export interface ScreenProps<Name extends RouteName> {
  navigation: AppNavigation;
  route: RouteProp<StackParamList, Name>;
}

export interface RouteDefinition<Name extends RouteName> {
  /** A getter, so that Metro's inline requires load the screen on first use. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  options:
    | NativeStackNavigationOptions
    | ((
        props: Pick<ScreenProps<Name>, 'route'>,
      ) => NativeStackNavigationOptions);
  hidesTabBar?: boolean;
}

export type RouteTable<ParamList> = {
  [Name in keyof ParamList & RouteName]: RouteDefinition<Name>;
};
