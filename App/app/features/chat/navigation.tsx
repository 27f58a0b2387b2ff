// PLACEHOLDER
import '@app/navigation/RootStack';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    Thread: { threadId: string };
    ItemThreadList: { itemId: string };
  }
}

export const chatScreens = <></>;

/** Screens that also open without an account. */
export const publicChatScreens = <></>;
