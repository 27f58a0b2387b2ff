import { passwordConfirmationSchema } from '@tapsake/data/auth/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { useSession } from '@app/api/useSession';
import { FormField } from '@app/components/FormField';
import { ListSection } from '@app/components/ListSection';
import { NoticeCard } from '@app/components/NoticeCard';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SubmitSection } from '@app/features/auth/components/SubmitSection';
import { PASSWORD_FIELD_PROPS } from '@app/features/auth/fieldProps';
import { useRequestForm } from '@app/features/auth/hooks/useRequestForm';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';

import { deleteStoredUserData } from '../deleteStoredUserData';
import { MENU_TILE_SIZE, MenuRow } from './MenuRow';

export function DeleteAccountForm({ title, onCancel }: { title: string; onCancel: () => void }) {
  const user = useCurrentUser();
  const { api, setSession } = useSession();
  const { storage } = useServices();
  const showToast = useToast();
  const form = useRequestForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    sendRequest: (values) => api.delete('/api/account', values),
    onSuccess() {
      setSession(null);
      void deleteStoredUserData(storage, user.id);
      showToast({ tone: 'success', title: 'Account deleted' });
    },
    fieldErrors: [{ code: 'INCORRECT_PASSWORD', name: 'password' }],
  });
  useDiscardGuard({ hasUnsavedChanges: false, isSaving: form.isPending });

  return (
    <ScreenLayout
      title={title}
      leftAction={{ label: 'Cancel', isDisabled: form.isPending, onPress: onCancel }}
    >
      <ScrollContent>
        <NoticeCard
          tone="warning"
          title="This can’t be undone"
          message={`The account for ${user.email} will be deleted for good.`}
        />
        <ListSection leadingWidth={MENU_TILE_SIZE}>
          <MenuRow
            icon="tag-off"
            color="red"
            title="Your items are deleted"
            detail="Their photos and history go too, and their tags no longer lead to you."
          />
          <MenuRow
            icon="account-off"
            color="slate"
            title="Your name is removed"
            detail="Other people see “Deleted user” in their chats and history."
          />
          {user.plan !== 'free' && (
            <MenuRow
              icon="credit-card-off"
              color="indigo"
              title="Your subscription ends"
              detail="We cancel it with PayPal, so you won’t be charged again."
            />
          )}
        </ListSection>
        <ListSection label="Enter your password to confirm">
          {/* The return key only closes the keyboard, because the deletion is irreversible. */}
          <FormField
            control={form.control}
            name="password"
            {...PASSWORD_FIELD_PROPS}
            returnKeyType="done"
          />
        </ListSection>
        <SubmitSection form={form} label="Delete my account" variant="destructive" />
      </ScrollContent>
    </ScreenLayout>
  );
}
