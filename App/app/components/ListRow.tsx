import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { useHasNarrowRows } from '@app/hooks/useHasNarrowRows';
import { ROW_MIN_HEIGHT, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';
import { Glyph } from './Glyph';

interface Props {
  title: string;
  /** The second line. It may nest AppText for a coloured part. */
  detail?: ReactNode;
  /** Shows all of `detail` instead of its first three lines. */
  isDetailExpanded?: boolean;
  /** Grey text at the right. */
  value?: string;
  isValueMonospaced?: boolean;
  /** A decorative tile, photo or avatar. */
  leading?: ReactNode;
  /** With `onPress`, a screen reader cannot reach a control in here: see RemovableRow. */
  trailing?: ReactNode;
  /** A `primary` or `error` title marks an action, which has no chevron. */
  titleColor?: 'text' | 'primary' | 'error';
  hasChevron?: boolean;
  /** Makes the row one option of a choice. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  isPending?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  isDetailExpanded,
  value,
  isValueMonospaced,
  leading,
  trailing,
  titleColor = 'text',
  selection,
  isPending,
  onPress,
  hasChevron = Boolean(onPress) && titleColor === 'text' && !selection,
}: Props) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const hasNarrowRows = useHasNarrowRows();
  const maxLineCount = hasLargeText ? undefined : 2;
  const content = (
    <>
      {!hasNarrowRows && leading}
      <View style={hasLargeText ? styles.stackedBody : styles.body}>
        <View style={[styles.texts, !hasLargeText && styles.fill]}>
          <AppText
            variant={detail ? 'rowTitle' : 'body'}
            color={titleColor}
            numberOfLines={maxLineCount}
          >
            {title}
          </AppText>
          {Boolean(detail) && (
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={isDetailExpanded || hasLargeText ? undefined : 3}
            >
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            variant={isValueMonospaced ? 'code' : 'body'}
            color="textSecondary"
            numberOfLines={maxLineCount}
            style={!hasLargeText && styles.value}
          >
            {value}
          </AppText>
        )}
        {trailing}
      </View>
      {selection?.isSelected === true && (
        <Glyph name="check-circle" size={24} color={colors.primary} />
      )}
      {selection?.isSelected === false && <Glyph name="circle-outline" size={24} />}
      {isPending && <ActivityIndicator color={colors.textSecondary} />}
      {hasChevron && !isPending && (
        <View style={styles.chevron}>
          <Glyph name="chevron-right" color={colors.textDisabled} />
        </View>
      )}
    </>
  );

  if (!onPress) {
    // A screen reader reads the title with its value, unless that would hide a trailing control.
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isSelected}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.highlight }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  fill: { flex: 1 },
  texts: { maxWidth: '100%', gap: 1, paddingVertical: 2 },
  value: { maxWidth: '60%', textAlign: 'right' },
  chevron: { marginHorizontal: -6 },
});
