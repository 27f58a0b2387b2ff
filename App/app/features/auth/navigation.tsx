import { RootStack } from '@app/navigation/RootStack';

import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    SignIn: undefined;
    SignUp: { email: string };
    ForgotPassword: { email: string };
    ResetPassword: { email: string };
  }
}

export const authScreens = (
  <>
    <RootStack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ title: 'Sign in', headerShown: false, animationTypeForReplace: 'pop' }}
    />
    <RootStack.Screen name="SignUp" component={SignUpScreen} />
    <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);
