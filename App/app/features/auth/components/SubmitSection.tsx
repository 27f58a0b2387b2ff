import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { spacing } from '@app/theme/metrics';

import type { SubmitState } from '../hooks/useRequestForm';
import { FormError } from './FormError';

interface Props {
  form: SubmitState;
  label: string;
  variant?: 'filled' | 'destructive';
  /** Secondary actions under the button. */
  children?: ReactNode;
}

export function SubmitSection({ form, label, variant, children }: Props) {
  return (
    <View style={styles.section}>
      <FormError message={form.errorMessage} />
      <AppButton
        label={label}
        variant={variant}
        isPending={form.isPending}
        onPress={form.submitForm}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
