import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ITEM_CATEGORIES } from '@tapsake/data/items/categories';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { PressableArea } from '@app/components/PressableArea';
import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { radii, spacing } from '@app/theme/metrics';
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
      <ListRow
        title="Category"
        value={category}
        trailing={!hasLargeText && <IconTile {...getCategoryStyle(category)} />}
        onPress={toggleGrid}
      />
      {isExpanded && (
        <View role="radiogroup" style={styles.grid}>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
