import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps scrolled content clear of the system bar. iOS and the tab bar add theirs. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTab = useContext(TabBarLayoutContext) !== undefined;
  return Platform.OS === 'ios' || isInsideTab ? 0 : bottom;
}
