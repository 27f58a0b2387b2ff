import { StyleSheet, View } from 'react-native';

import { useHasNarrowRows } from '@app/hooks/useHasNarrowRows';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

/** A hairline inset to the text of rows whose leading element is `leadingWidth` wide. */
export function RowSeparator({ leadingWidth }: { leadingWidth?: number }) {
  const { colors } = useTheme();
  const hasNarrowRows = useHasNarrowRows();
  const marginLeft = spacing.lg + (leadingWidth && !hasNarrowRows ? leadingWidth + spacing.md : 0);
  return (
    <View
      style={{ marginLeft, height: StyleSheet.hairlineWidth, backgroundColor: colors.separator }}
    />
  );
}
