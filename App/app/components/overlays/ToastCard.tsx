import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ToneIcon } from '../ToneIcon';

const MAX_LINE_COUNT = 3;
/** An error ends with what to do next, so its title gets more lines. */
const MAX_ERROR_LINE_COUNT = 8;

const ICONS_BY_TONE = {
  success: 'check',
  danger: 'alert-circle',
  warning: 'alert',
  primary: 'bell',
} as const;

export interface Toast {
  tone: keyof typeof ICONS_BY_TONE;
  title: string;
  message?: string;
  /** Names what `onPress` does, such as "Undo". */
  actionLabel?: string;
  onPress?: () => void;
}

export function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { colors, isDark } = useTheme();

  function handlePress() {
    onDismiss();
    toast.onPress?.();
  }

  return (
    <PressableArea
      role={toast.onPress ? 'button' : 'alert'}
      onPress={handlePress}
      style={[styles.card, { backgroundColor: isDark ? colors.surfaceVariant : colors.surface }]}
    >
      <ToneIcon icon={ICONS_BY_TONE[toast.tone]} tone={toast.tone} size={32} />
      <View style={styles.texts}>
        <AppText
          variant="rowTitle"
          numberOfLines={toast.tone === 'danger' ? MAX_ERROR_LINE_COUNT : MAX_LINE_COUNT}
        >
          {toast.title}
        </AppText>
        {toast.message !== undefined && (
          <AppText variant="detail" color="textSecondary" numberOfLines={MAX_LINE_COUNT}>
            {toast.message}
          </AppText>
        )}
      </View>
      {toast.actionLabel !== undefined && (
        <AppText variant="button" color="primary">
          {toast.actionLabel}
        </AppText>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.sheet,
    boxShadow: '0 6px 28px rgba(0, 0, 0, 0.24)',
  },
  texts: { flexShrink: 1 },
});
