import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';

import { MAX_HEADER_FONT_SCALE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { SearchField } from '../SearchField';
import { HeaderButton } from './HeaderButton';
import type { HeaderProps } from './HeaderProps';

export function AndroidHeader({
  title,
  hasLargeTitle,
  search,
  leftAction,
  rightAction,
}: HeaderProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstInStack = useNavigationState((state) => state.routes[0]?.key === route.key);

  return (
    <View>
      <Appbar.Header mode="small" style={{ backgroundColor: colors.background }}>
        {leftAction && <HeaderButton {...leftAction} />}
        {!leftAction && !isFirstInStack && (
          <GlyphButton
            icon="arrow-left"
            label="Back"
            color={colors.text}
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role={title ? 'heading' : undefined}
          variant={hasLargeTitle ? 'largeTitle' : 'sectionTitle'}
          isCentered={Boolean(leftAction)}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={[styles.title, leftAction && !rightAction && styles.balancedTitle]}
        >
          {title}
        </AppText>
        {rightAction && <HeaderButton {...rightAction} />}
      </Appbar.Header>
      {search && (
        <View style={styles.search}>
          <SearchField {...search} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingHorizontal: spacing.md },
  // Matches the width of the left action, so that the title stays centred.
  balancedTitle: { marginRight: 76 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
