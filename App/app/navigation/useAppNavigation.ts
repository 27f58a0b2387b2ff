import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParamList } from './RootStack';

/** Outside a screen, as in a root-level sheet, only `navigate`, `goBack` and `dispatch` exist. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParamList>>();
}
