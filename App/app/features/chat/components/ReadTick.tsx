import { Glyph } from '@app/components/Glyph';
import { useTheme } from '@app/theme/useTheme';

/** One grey tick for a sent message, and two in the primary colour for a read one. */
export function ReadTick({ isRead }: { isRead: boolean }) {
  const { colors } = useTheme();
  return isRead ? (
    <Glyph name="check-all" size={16} color={colors.primary} />
  ) : (
    <Glyph name="check" size={16} />
  );
}
