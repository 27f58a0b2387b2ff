import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@app/api/ApiError';
import { AppText } from '@app/components/AppText';
import { BottomBar } from '@app/components/BottomBar';

/** The bar does not scroll, so larger text would cover the plans. */
const MAX_FONT_SCALE = 1.3;

interface Props {
  /** Replaces `terms`. */
  error: Error | null;
  terms?: string;
  /** The button. */
  children: ReactNode;
}

export function PlanActionBar({ error, terms, children }: Props) {
  return (
    <BottomBar>
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="label"
          color="error"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {getErrorMessage(error)}
        </AppText>
      ) : (
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
          style={styles.terms}
        >
          {terms}
        </AppText>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  terms: { fontWeight: '400' },
});
