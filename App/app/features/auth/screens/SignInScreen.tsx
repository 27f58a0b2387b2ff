import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSession } from '@app/api/useSession';
import { BrandMark } from '@app/components/BrandMark';
import { NoticeCard } from '@app/components/NoticeCard';
import { useHasShortWindow } from '@app/hooks/useHasShortWindow';
import { ROW_MIN_HEIGHT, spacing } from '@app/theme/metrics';

import { FinderEntrySection } from '../components/FinderEntrySection';
import { FormIntro } from '../components/FormIntro';
import { SignInForm } from '../components/SignInForm';

/** Keeps the button under the password field above the keyboard. */
const KEYBOARD_OFFSET = ROW_MIN_HEIGHT + spacing.xl * 2;

export function SignInScreen() {
  const { isSessionRevoked } = useSession();
  const isCompact = useHasShortWindow();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.main, { gap: isCompact ? spacing.lg : spacing.xl }]}>
          <FormIntro
            illustration={<BrandMark size={isCompact ? 64 : 96} />}
            title="Tapsake"
            titleVariant="largeTitle"
            message="Tap it. Track it. Get it back."
          />
          {isSessionRevoked && (
            <NoticeCard
              tone="primary"
              title="You’ve been signed out"
              message="Your session on this phone ended. Sign in again to continue."
            />
          )}
          <SignInForm />
        </View>
        <FinderEntrySection />
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  main: { flexGrow: 1, justifyContent: 'center' },
});
