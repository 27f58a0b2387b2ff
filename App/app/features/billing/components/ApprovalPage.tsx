import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Approval } from '@tapsake/data/billing/schemas';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ScrollContent } from '@app/components/ScrollContent';
import { useServices } from '@app/services/ServicesContext';

interface Props {
  approval: Approval;
  onApproved: () => void;
  onCancelled: () => void;
}

/** PayPal's own page. Its two redirects are reported instead of loaded. */
export function ApprovalPage({ approval, onApproved, onCancelled }: Props) {
  const { WebPageView } = useServices().views;
  const { bottom } = useSafeAreaInsets();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function shouldLoadUrl(url: string): boolean {
    if (url.startsWith(approval.returnUrl)) {
      onApproved();
      return false;
    }
    if (url.startsWith(approval.cancelUrl)) {
      onCancelled();
      return false;
    }
    return true;
  }

  if (hasLoadFailed) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-alert-outline"
          tone="danger"
          title="Couldn’t open PayPal"
          message="Check your connection and try again."
        >
          <AppButton label="Try again" variant="tonal" onPress={() => setHasLoadFailed(false)} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    // The iOS web view moves its own content above the keyboard.
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}
    >
      <WebPageView
        url={approval.approvalUrl}
        shouldLoadUrl={shouldLoadUrl}
        onError={() => setHasLoadFailed(true)}
        style={[styles.fill, { marginBottom: bottom }]}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
