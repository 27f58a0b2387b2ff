import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { sendReadReceipt, type SocketClient, type ThreadState } from '@tapsake/chat-client';

import { useConnectionStatus } from './useConnectionStatus';

/** Marks messages as read while the thread is the top screen and the app is in the foreground. */
export function useReadReceipts(client: SocketClient, state: ThreadState): void {
  const isFocused = useIsFocused();
  const isConnected = useConnectionStatus(client) === 'online';

  useEffect(() => {
    if (!isFocused || !isConnected) return;
    if (AppState.currentState === 'active') sendReadReceipt(client, state);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') sendReadReceipt(client, state);
    });
    return () => subscription.remove();
  }, [client, state, isFocused, isConnected]);
}
