import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '@app/theme/useTheme';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  size?: number;
  /** Defaults to the secondary text colour. */
  color?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Glyph({ name, size = 22, color }: Props) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.textSecondary}
    />
  );
}
