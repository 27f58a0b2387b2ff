import type { SupportTopic } from '@tapsake/data/support/schemas';

import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { ReportDetailScreen } from './screens/ReportDetailScreen';
import { ReportListScreen } from './screens/ReportListScreen';
import { SupportQueueScreen } from './screens/SupportQueueScreen';
import { SupportRequestScreen } from './screens/SupportRequestScreen';
import { SupportScreen } from './screens/SupportScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Support: undefined;
    SupportRequest: { topic: SupportTopic };
    SupportQueue: undefined;
    ReportList: undefined;
    ReportDetail: { reportId: string };
  }
}

export const supportScreens = (
  <>
    <RootStack.Screen name="Support" component={SupportScreen} />
    <RootStack.Screen
      name="SupportRequest"
      component={SupportRequestScreen}
      options={MODAL_OPTIONS}
    />
    <RootStack.Screen name="SupportQueue" component={SupportQueueScreen} />
    <RootStack.Screen name="ReportList" component={ReportListScreen} />
    <RootStack.Screen name="ReportDetail" component={ReportDetailScreen} />
  </>
);
