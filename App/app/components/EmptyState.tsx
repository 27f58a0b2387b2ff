import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useHasShortWindow } from '@app/hooks/useHasShortWindow';
import type { Tone } from '@app/theme/colors';
import { spacing } from '@app/theme/metrics';

import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { ILLUSTRATIONS } from './illustrations';
import { ToneIcon } from './ToneIcon';

interface Props {
  /** Pass either `illustration` or `icon`. */
  illustration?: keyof typeof ILLUSTRATIONS;
  icon?: GlyphName;
  tone?: Tone;
  title: string;
  message: string;
  /** The action that fills the screen. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  icon,
  tone = 'primary',
  title,
  message,
  children,
}: Props) {
  const isCompact = useHasShortWindow();
  const scale = isCompact ? 0.75 : 1;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View aria-hidden style={styles.picture}>
        {illustration && (
          <SvgXml xml={ILLUSTRATIONS[illustration]} width={238 * scale} height={187 * scale} />
        )}
        {icon && <ToneIcon icon={icon} tone={tone} size={96 * scale} />}
      </View>
      <AppText role="heading" variant="sectionTitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingTop: spacing.lg },
  picture: { marginBottom: spacing.md },
  message: { maxWidth: 300 },
  actions: { marginTop: spacing.md, gap: spacing.sm, maxWidth: '100%' },
});
