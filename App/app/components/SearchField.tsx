import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@tapsake/data/limits';

import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  typography,
} from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

export interface SearchFieldProps {
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, onChangeText }: SearchFieldProps) {
  const { colors } = useTheme();
  const [text, setText] = useState('');

  function changeText(newText: string) {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Glyph name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <GlyphButton
          icon="close-circle"
          label="Clear search"
          color={colors.textSecondary}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
  },
});
