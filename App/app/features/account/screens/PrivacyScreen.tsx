import { Glyph } from '@app/components/Glyph';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useServices } from '@app/services/ServicesContext';

import { MENU_TILE_SIZE, MenuRow } from '../components/MenuRow';
import { ShareContactSection } from '../components/ShareContactSection';

export function PrivacyScreen() {
  const { links, serverUrl } = useServices();
  return (
    <ScreenLayout title="Privacy">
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
