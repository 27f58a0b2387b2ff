// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    AuditList: { orgId: string };
  }
}

export const auditScreens = <></>;
