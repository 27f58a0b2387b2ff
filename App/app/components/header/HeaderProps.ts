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
  /** Only for the root of a tab. Elsewhere iOS would draw it over the screen's banner. */
  hasLargeTitle?: boolean;
  search?: SearchFieldProps;
  /** Replaces the back button, as Cancel does in a modal. */
  leftAction?: HeaderAction;
  rightAction?: HeaderAction;
}
