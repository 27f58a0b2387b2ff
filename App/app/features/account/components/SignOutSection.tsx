import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { PressableArea } from '@app/components/PressableArea';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { useSignOut } from '@app/features/auth/hooks/useSignOut';
import { ROW_MIN_HEIGHT, spacing } from '@app/theme/metrics';

export function SignOutSection() {
  const signOut = useSignOut();
  return (
    <SurfaceCard>
      <PressableArea onPress={() => void signOut()} style={styles.button}>
        <AppText color="error" isCentered>
          Sign out
        </AppText>
      </PressableArea>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: ROW_MIN_HEIGHT, padding: spacing.md },
});
