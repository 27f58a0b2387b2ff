import { type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
} from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { MAX_FONT_SCALE, spacing, typography } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';

export interface FieldRowProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is kept, so that the form can name the limit. */
  characterLimit?: number;
  ref?: Ref<TextInputInstance>;
}

/** A labelled, borderless text field for a ListSection. */
export function FieldRow({
  label,
  errorMessage,
  characterLimit,
  secureTextEntry,
  ...inputProps
}: FieldRowProps) {
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <View aria-hidden style={styles.labels}>
          <AppText variant="label" color="textSecondary" style={styles.field}>
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <AppText
              variant="label"
              color={characterCount > characterLimit ? 'error' : 'textSecondary'}
            >
              {characterCount}/{characterLimit}
            </AppText>
          )}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {errorMessage !== undefined && (
          <AppText role="alert" variant="detail" color="error" style={styles.error}>
            {errorMessage}
          </AppText>
        )}
      </View>
      {secureTextEntry && (
        <GlyphButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color={colors.textSecondary}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </View>
  );
}

const LABEL_HEIGHT = spacing.md + typography.label.lineHeight;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  field: { flex: 1 },
  labels: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  // The input extends over its label, so that a press anywhere in the row focuses it.
  input: {
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT + 2,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
  },
  multiline: { marginTop: 0, paddingTop: 2, minHeight: 92, textAlignVertical: 'top' },
  error: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
