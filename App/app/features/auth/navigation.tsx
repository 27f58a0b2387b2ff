// PLACEHOLDER
import { RootStack } from '@app/navigation/RootStack';

import { SignInScreen } from './screens/SignInScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    SignIn: undefined;
  }
}

export const authScreens = <RootStack.Screen name="SignIn" component={SignInScreen} />;
