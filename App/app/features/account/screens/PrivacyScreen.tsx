import { useApiMutation } from '@app/api/useApiMutation';
import { useCurrentUser } from '@app/api/useCurrentUser';
import { Glyph } from '@app/components/Glyph';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ToggleSwitch } from '@app/components/ToggleSwitch';
import { useServices } from '@app/services/ServicesContext';

import { MENU_TILE_SIZE, MenuRow } from '../components/MenuRow';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

const SHARE_CONTACT_LABEL = 'Share my contact details';

function ShareContactSection() {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const shareMutation = useApiMutation({
    mutationFn: (shareContact: boolean) => updateProfile({ shareContact }),
    // Mutations of one scope run in order, so the last toggle wins.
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

export function PrivacyScreen() {
  const { links, serverUrl } = useServices();
  return (
    <ScreenLayout title="Privacy" hasLargeTitle>
      <ScrollContent>
        <ShareContactSection />
        <ListSection title="What Tapsake stores" leadingWidth={MENU_TILE_SIZE}>
          <MenuRow
            icon="account"
            color="blue"
            title="Contact info"
            detail="Your name and email address"
          />
          <MenuRow
            icon="image-multiple"
            color="green"
            title="Your content"
            detail="Items, photos, messages and records"
          />
          <MenuRow
            icon="map-marker"
            color="red"
            title="Location"
            detail="Only the pins that finders choose to share"
          />
          <MenuRow
            icon="fingerprint"
            color="slate"
            title="Identifiers"
            detail="For your account, tags and notifications"
          />
        </ListSection>
        <ListSection>
          <ListRow
            title="Privacy policy"
            titleColor="primary"
            trailing={<Glyph name="open-in-new" size={18} />}
            onPress={() => void links.openUrl(`${serverUrl}/privacy`)}
          />
        </ListSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
