import { useActionSheet } from '@expo/react-native-action-sheet';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

export interface MenuOption {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Returns `showMenu`, which offers `options` and Cancel in an action sheet. */
export function useOptionMenu() {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return function showMenu(title: string, options: MenuOption[]) {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...options.map(({ label }) => label), 'Cancel'],
        cancelButtonIndex: options.length,
        destructiveButtonIndex: options.flatMap(({ isDestructive }, index) =>
          isDestructive ? [index] : [],
        ),
        destructiveColor: colors.error,
        cancelButtonTintColor: colors.primary,
        textStyle: { color: colors.text },
        titleTextStyle: { color: colors.textSecondary },
        containerStyle: {
          backgroundColor: colors.surface,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          paddingHorizontal: spacing.sm,
          paddingBottom: insets.bottom,
          maxHeight: 520,
        },
      },
      (index = options.length) => options[index]?.onPress(),
    );
  };
}
