import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

/** iOS shows the native navigation bar; on Android, ScreenLayout draws the app bar. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    title: '',
    headerShown: Platform.OS === 'ios',
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
  };
}
