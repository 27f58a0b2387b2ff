import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { QueryProvider } from '@app/api/QueryProvider';
import { SessionProvider } from '@app/api/SessionProvider';
import { SocketProvider } from '@app/api/SocketProvider';
import { ConfirmationProvider } from '@app/components/overlays/ConfirmationProvider';
import { ToastProvider } from '@app/components/overlays/ToastProvider';
import { TimeZoneSync } from '@app/features/account/TimeZoneSync';
import { CheckoutSheetProvider } from '@app/features/checkouts/CheckoutSheetProvider';
import { NotificationListener } from '@app/features/notifications/NotificationListener';
import { OfflineProvider } from '@app/features/offline/OfflineProvider';
import { ScanSheetProvider } from '@app/features/scans/ScanSheetProvider';
import { RootNavigator } from '@app/navigation/RootNavigator';
import type { AppServices } from '@app/services/AppServices';
import { ServicesContext } from '@app/services/ServicesContext';
import { buildNavigationTheme, buildPaperTheme } from '@app/theme/libraryThemes';
import { useTheme } from '@app/theme/useTheme';

function InterfaceProviders({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ToastProvider>
            <PaperProvider theme={paperTheme}>
              <ActionSheetProvider>
                <ConfirmationProvider>{children}</ConfirmationProvider>
              </ActionSheetProvider>
            </PaperProvider>
          </ToastProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DataProviders({ children }: { children: ReactNode }) {
  return (
    <QueryProvider>
      <SessionProvider>
        <OfflineProvider>
          <SocketProvider>{children}</SocketProvider>
        </OfflineProvider>
      </SessionProvider>
    </QueryProvider>
  );
}

interface Props {
  services: AppServices;
  /** The screens that are open at launch. Defaults to Items, or Sign in. */
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: Props) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <ServicesContext value={services}>
      <InterfaceProviders>
        <DataProviders>
          <NavigationContainer theme={navigationTheme} initialState={initialNavigationState}>
            <BottomSheetModalProvider>
              <CheckoutSheetProvider>
                <ScanSheetProvider>
                  <RootNavigator />
                  <NotificationListener />
                  <TimeZoneSync />
                </ScanSheetProvider>
              </CheckoutSheetProvider>
            </BottomSheetModalProvider>
          </NavigationContainer>
        </DataProviders>
      </InterfaceProviders>
    </ServicesContext>
  );
}
