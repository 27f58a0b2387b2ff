import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { AccountDetailScreen } from './screens/AccountDetailScreen';
import { ChangeEmailScreen } from './screens/ChangeEmailScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { NameEditScreen } from './screens/NameEditScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { VerifyEmailScreen } from './screens/VerifyEmailScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    AccountDetail: undefined;
    Privacy: undefined;
    ChangeEmail: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
    NameEdit: undefined;
    VerifyEmail: undefined;
  }
}

export const accountScreens = (
  <>
    <RootStack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <RootStack.Screen name="NameEdit" component={NameEditScreen} />
      <RootStack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
    </RootStack.Group>
  </>
);
