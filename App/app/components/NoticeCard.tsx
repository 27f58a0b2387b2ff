import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { Tone } from '@app/theme/colors';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

const ICONS_BY_TONE: Record<Tone, GlyphName> = {
  success: 'check-circle',
  danger: 'alert-circle',
  warning: 'alert',
  info: 'information',
  primary: 'information',
  neutral: 'information',
};

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  icon?: GlyphName;
}

/** A tinted card for a confirmation, a warning or an error that belongs to no single field. */
export function NoticeCard({ tone, title, message, icon = ICONS_BY_TONE[tone] }: Props) {
  const { text, fill } = useTheme().colors.tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? title : undefined);

  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <Glyph name={icon} size={24} color={text} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" tone={tone}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="detail" tone={tone}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
