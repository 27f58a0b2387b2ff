import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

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
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        {illustration && <SvgXml xml={ILLUSTRATIONS[illustration]} width={238} height={187} />}
        {icon && <ToneIcon icon={icon} tone={tone} size={96} />}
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
  picture: { marginBottom: spacing.md },
  message: { maxWidth: 300 },
  actions: { marginTop: spacing.md, gap: spacing.sm, maxWidth: '100%' },
});
