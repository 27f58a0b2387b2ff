import type { Org, Site } from '@tapsake/data/orgs/schemas';

import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { InvitationFormScreen } from './screens/InvitationFormScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { MemberListScreen } from './screens/MemberListScreen';
import { MemberRemovalScreen } from './screens/MemberRemovalScreen';
import { MoveItemIntoOrgScreen } from './screens/MoveItemIntoOrgScreen';
import { MoveItemsScreen } from './screens/MoveItemsScreen';
import { OrgDeletionScreen } from './screens/OrgDeletionScreen';
import { OrgFormScreen } from './screens/OrgFormScreen';
import { OrgHandoverScreen } from './screens/OrgHandoverScreen';
import { OrgSettingsScreen } from './screens/OrgSettingsScreen';
import { SiteFormScreen } from './screens/SiteFormScreen';
import { SiteListScreen } from './screens/SiteListScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    InvitationForm: { orgId: string };
    MemberDetail: { orgId: string; userId: string };
    MemberList: { orgId: string };
    MemberRemoval: { orgId: string; userId: string };
    MoveItemIntoOrg: { itemId: string };
    MoveItems: { orgId: string; siteId?: string };
    OrgDeletion: { orgId: string };
    OrgForm: { org?: Org };
    OrgHandover: { orgId: string };
    OrgSettings: { orgId: string };
    SiteForm: { orgId: string; site?: Site };
    SiteList: { orgId: string };
  }
}

export const orgScreens = (
  <>
    <RootStack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <RootStack.Screen name="MemberList" component={MemberListScreen} />
    <RootStack.Screen name="OrgSettings" component={OrgSettingsScreen} />
    <RootStack.Screen name="SiteList" component={SiteListScreen} />
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="InvitationForm" component={InvitationFormScreen} />
      <RootStack.Screen name="MemberRemoval" component={MemberRemovalScreen} />
      <RootStack.Screen name="MoveItemIntoOrg" component={MoveItemIntoOrgScreen} />
      <RootStack.Screen name="MoveItems" component={MoveItemsScreen} />
      <RootStack.Screen name="OrgDeletion" component={OrgDeletionScreen} />
      <RootStack.Screen name="OrgForm" component={OrgFormScreen} />
      <RootStack.Screen name="OrgHandover" component={OrgHandoverScreen} />
      <RootStack.Screen name="SiteForm" component={SiteFormScreen} />
    </RootStack.Group>
  </>
);
