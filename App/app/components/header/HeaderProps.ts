import type { GlyphName } from '../Glyph';
import type { SearchFieldProps } from '../SearchField';

export interface HeaderAction {
  label: string;
  /** Shown in place of `label`, which remains the accessibility label. */
  icon?: GlyphName;
  onPress: () => void;
  isEmphasized?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
}

export interface HeaderProps {
  title: string;
  hasLargeTitle?: boolean;
  search?: SearchFieldProps;
  /** Replaces the back button, as Cancel does in a modal. */
  leftAction?: HeaderAction;
  rightAction?: HeaderAction;
}
