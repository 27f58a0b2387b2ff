import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@app/api/ApiError';
import { AppText } from '@app/components/AppText';
import { BottomBar } from '@app/components/BottomBar';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { MAX_COMPACT_FONT_SCALE } from '@app/theme/metrics';

interface Props {
  /** Replaces `terms`. */
  error: Error | null;
  terms?: string;
  /** The button. */
  children: ReactNode;
}

export function PlanActionBar({ error, terms, children }: Props) {
  const errorMessage = error ? getErrorMessage(error) : undefined;
  useAnnouncement(errorMessage);

  return (
    <BottomBar>
      {children}
      <AppText
        role={error ? 'alert' : undefined}
        variant="label"
        color={error ? 'error' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered
        style={!error && styles.terms}
      >
        {errorMessage ?? terms}
      </AppText>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  terms: { fontWeight: '400' },
});
