import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@app/theme/metrics';

import { AppText } from './AppText';
import { PressableArea } from './PressableArea';

export interface SectionAction {
  label: string;
  onPress: () => void;
}

export function SectionTitle({ title, action }: { title: string; action?: SectionAction }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <PressableArea
          aria-label={`${action.label}, ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText color="primary">{action.label}</AppText>
        </PressableArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
