import type { Audit, AuditLine } from '@tapsake/data/audits/schemas';

import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { AuditFlagScreen } from './screens/AuditFlagScreen';
import { AuditListScreen } from './screens/AuditListScreen';
import { AuditScreen } from './screens/AuditScreen';
import { AuditStartScreen } from './screens/AuditStartScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    /** The whole audit is passed, so that one from a stored list also opens offline. */
    Audit: { audit: Audit };
    AuditFlag: { audit: Audit; line: AuditLine };
    AuditList: { orgId: string };
    AuditStart: { orgId: string; siteId?: string };
  }
}

export const auditScreens = (
  <>
    <RootStack.Screen name="Audit" component={AuditScreen} />
    <RootStack.Screen name="AuditFlag" component={AuditFlagScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="AuditList" component={AuditListScreen} />
    <RootStack.Screen name="AuditStart" component={AuditStartScreen} />
  </>
);
