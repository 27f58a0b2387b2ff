import { useApiMutation } from '@app/api/useApiMutation';
import { useCurrentUser } from '@app/api/useCurrentUser';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ToggleSwitch } from '@app/components/ToggleSwitch';

import { useUpdateProfile } from '../hooks/useUpdateProfile';

const SHARE_CONTACT_LABEL = 'Share my contact details';

export function ShareContactSection() {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const shareMutation = useApiMutation({
    mutationFn: (shareContact: boolean) => updateProfile({ shareContact }),
    // Mutations of one scope run in order, so the server stores the last value.
    scope: { id: 'shareContact' },
  });
  const isShared = shareMutation.isPending ? shareMutation.variables : user.shareContact;
  const footer = isShared
    ? `Anyone who scans one of your personal items sees ${user.displayName} and ${user.email}.`
    : 'Finders see only an item’s name, photo and public note. They can message you without seeing your name or email.';

  return (
    <ListSection footer={footer}>
      <ListRow
        title={SHARE_CONTACT_LABEL}
        trailing={
          <ToggleSwitch
            label={SHARE_CONTACT_LABEL}
            isOn={isShared}
            onChange={shareMutation.mutate}
          />
        }
      />
    </ListSection>
  );
}
