import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { finderMessageFieldsSchema, type FinderThreadAccess } from '@tapsake/data/finder/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { Footnote } from '@app/components/Footnote';
import { FormField } from '@app/components/FormField';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { EMAIL_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { PinOptionCard } from '../components/PinOptionCard';
import { PublicItemThumbnail } from '../components/PublicItemThumbnail';
import { useMessageOwnerMutation } from '../hooks/useMessageOwnerMutation';
import { usePinOption } from '../hooks/usePinOption';

export function FinderComposerScreen({ route, navigation }: ScreenProps<'FinderComposer'>) {
  const { tagCode, scanId, itemName, thumbnailUrl } = route.params;
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const pinOption = usePinOption();
  const sendMutation = useMessageOwnerMutation(tagCode);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(finderMessageFieldsSchema),
    defaultValues: { body: '', email: '' },
  });
  useDiscardGuard({ hasUnsavedChanges: formState.isDirty, isSaving: sendMutation.isPending });

  /** Replaces this screen and the Finder view under it. */
  function openThread(params: FinderThreadAccess) {
    navigation.dispatch((state) => {
      const otherRoutes = state.routes.filter(
        ({ name }) => name !== 'FinderView' && name !== 'FinderComposer',
      );
      const routes = [...otherRoutes, { name: 'Thread', params }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  const sendMessage = handleSubmit((fields) =>
    sendMutation.mutate({ ...fields, scanId, pin: pinOption.pin }, { onSuccess: openThread }),
  );

  return (
    <ScreenLayout title="Message Owner">
      <KeyboardAwareScrollView
        bottomOffset={barHeight - insets.bottom + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ListSection>
          <ListRow
            title={`About ${itemName}`}
            leading={<PublicItemThumbnail thumbnailUrl={thumbnailUrl} />}
          />
          <FormField
            control={control}
            name="body"
            label="Message"
            placeholder="Say where it is"
            multiline
            autoFocus
          />
        </ListSection>
        <PinOptionCard state={pinOption.state} onChange={pinOption.setIsOn} />
        <ListSection footer="The owner never sees your email address.">
          <FormField
            control={control}
            name="email"
            {...EMAIL_FIELD_PROPS}
            label="Email me when the owner replies (optional)"
            placeholder="you@example.com"
          />
        </ListSection>
      </KeyboardAwareScrollView>
      {/* The keyboard covers the home bar, so the bar's inset goes behind it. */}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <BottomBar>
          <AppButton
            label="Send"
            icon="send"
            isPending={sendMutation.isPending}
            isDisabled={pinOption.state?.status === 'locating'}
            onPress={() => void sendMessage()}
          />
          <Footnote
            icon="shield-check-outline"
            text="The owner sees you only as “Finder”."
            isCentered
          />
        </BottomBar>
      </KeyboardStickyView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
