import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { ItemThreadListScreen } from './screens/ItemThreadListScreen';
import { ThreadReportScreen } from './screens/ThreadReportScreen';
import { ThreadScreen } from './screens/ThreadScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    /** With `finderToken`, the screen never sends the session token. */
    Thread: { threadId: string; finderToken?: string };
    ThreadReport: { threadId: string; finderToken?: string };
    ItemThreadList: { itemId: string };
  }
}

export const chatScreens = (
  <RootStack.Screen name="ItemThreadList" component={ItemThreadListScreen} />
);

/** Screens that also open without an account. */
export const publicChatScreens = (
  <>
    <RootStack.Screen name="Thread" component={ThreadScreen} />
    <RootStack.Screen name="ThreadReport" component={ThreadReportScreen} options={MODAL_OPTIONS} />
  </>
);
