import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { PressableArea } from '@app/components/PressableArea';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  label: string;
  /** `YYYY-MM-DD`. */
  date: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PresetDateOption({ label, date, isSelected, onPress }: Props) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.surface };
  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, colorStyle]}
    >
      <AppText variant="detail" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="detail" color={isSelected ? 'primary' : 'textSecondary'}>
        {dayjs(date).format('D MMM')}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  label: { fontWeight: '600' },
});
