import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRouteParams = Record<'ItemsTab' | 'InboxTab' | 'OrgTab' | 'MoreTab', undefined>;

/** The parameters of each route. A feature's `navigation.tsx` adds its routes to this interface. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
}

/** React Navigation needs a type with an index signature, which an interface lacks. */
export type RouteParamList = Pick<RouteParams, keyof RouteParams>;

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParamList,
  RouteName
>;

export const RootStack = createNativeStackNavigator<RouteParamList>();

export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };
