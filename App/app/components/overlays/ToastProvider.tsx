import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@app/theme/metrics';

import { type Toast, ToastCard } from './ToastCard';
import { WindowOverlay } from './WindowOverlay';

const CONFIRMATION_DURATION_MS = 2_500;
const READING_DURATION_MS = 6_000;
/** Toasts appear under the header, where they cover neither its buttons nor the keyboard. */
const HEADER_HEIGHT = 64;

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const durationMs =
      toast.tone === 'success' && !toast.onPress ? CONFIRMATION_DURATION_MS : READING_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <WindowOverlay isModal={false}>
          <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
            <ToastCard toast={toast} onDismiss={() => setToast(null)} />
          </View>
        </WindowOverlay>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
