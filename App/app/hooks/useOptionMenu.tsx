import { useActionSheet } from '@expo/react-native-action-sheet';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@app/components/Glyph';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

// The library fixes these two dimensions of Android's menu.
const ROW_HEIGHT = 56;
const TITLE_VERTICAL_PADDING = 40;

const TITLE_LINE_HEIGHT = 20;
/** The half row shows that a long menu scrolls. */
const MAX_VISIBLE_ROW_COUNT = 7.5;
/** Two lines at a screen width of 320. */
const MAX_LABEL_LENGTH = 48;

export interface MenuOption {
  label: string;
  /** Marks the current value of a filter. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

/** iOS's action sheet shows no icons, so its check mark is part of the label. */
function formatIosLabel({ label, isSelected }: MenuOption): string {
  return isSelected ? `${label} ✓` : label;
}

/** A row does not grow, so a longer label would overlap the adjacent rows. */
function formatAndroidLabel({ label }: MenuOption, fontScale: number): string {
  const characters = Array.from(label);
  const maxLength = Math.floor(MAX_LABEL_LENGTH / fontScale);
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : label;
}

/** Returns `showMenu`, which offers `options` and Cancel in an action sheet. */
export function useOptionMenu() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const titleHeight = TITLE_VERTICAL_PADDING + TITLE_LINE_HEIGHT * fontScale;

  function renderIcon({ label, isSelected }: MenuOption) {
    if (!isSelected) return <View />;
    // The library's rows have no selected state, so TalkBack reads it from the check mark.
    return (
      <View accessible aria-label={`Selected: ${label}`}>
        <Glyph name="check" color={colors.primary} />
      </View>
    );
  }

  return function showMenu(title: string, options: MenuOption[]) {
    const labels = options.map((option) =>
      Platform.OS === 'ios' ? formatIosLabel(option) : formatAndroidLabel(option, fontScale),
    );
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...labels, 'Cancel'],
        icons: options.some(({ isSelected }) => isSelected) ? options.map(renderIcon) : undefined,
        cancelButtonIndex: options.length,
        destructiveButtonIndex: options.flatMap(({ isDestructive }, index) =>
          isDestructive ? [index] : [],
        ),
        destructiveColor: colors.error,
        cancelButtonTintColor: colors.primary,
        textStyle: { flexShrink: 1, color: colors.text },
        titleTextStyle: { lineHeight: TITLE_LINE_HEIGHT, color: colors.textSecondary },
        containerStyle: {
          backgroundColor: colors.surface,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          paddingHorizontal: spacing.sm,
          paddingBottom: insets.bottom,
          maxHeight: titleHeight + ROW_HEIGHT * MAX_VISIBLE_ROW_COUNT + insets.bottom,
        },
      },
      (index = options.length) => options[index]?.onPress(),
    );
  };
}
