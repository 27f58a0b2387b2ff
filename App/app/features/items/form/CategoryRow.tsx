import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ITEM_CATEGORIES } from '@tapsake/data/items/categories';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { IconTile } from '@app/components/IconTile';
import { PressableArea } from '@app/components/PressableArea';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { radii, ROW_MIN_HEIGHT, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { getCategoryStyle } from '../categoryStyles';

interface Props {
  category: string;
  onChange: (category: string) => void;
}

/** A row that expands to a grid of the categories. */
export function CategoryRow({ category, onChange }: Props) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleGrid() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectCategory(newCategory: string) {
    onChange(newCategory);
    setIsExpanded(false);
  }

  return (
    <View>
      <PressableArea
        aria-label={`Category, ${category}`}
        aria-expanded={isExpanded}
        onPress={toggleGrid}
        style={styles.row}
      >
        <AppText style={styles.title}>Category</AppText>
        {!hasLargeText && <IconTile {...getCategoryStyle(category)} />}
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {category}
        </AppText>
        <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textDisabled} />
      </PressableArea>
      {isExpanded && (
        <View role="radiogroup" aria-label="Category" style={styles.grid}>
          {ITEM_CATEGORIES.map((option) => (
            <PressableArea
              key={option}
              role="radio"
              aria-checked={option === category}
              onPress={() => selectCategory(option)}
              style={[
                styles.option,
                { width: hasLargeText ? '50%' : '25%' },
                option === category && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <IconTile {...getCategoryStyle(option)} size={40} />
              <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
                {option}
              </AppText>
            </PressableArea>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: ROW_MIN_HEIGHT,
    padding: 10,
    paddingLeft: spacing.lg,
  },
  title: { flexGrow: 1 },
  value: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
