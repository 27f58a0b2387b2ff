import { ListSection } from '@app/components/ListSection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { MENU_TILE_SIZE, MenuRow } from './MenuRow';

export function StaffSection() {
  const navigation = useAppNavigation();
  return (
    <ListSection label="Staff" leadingWidth={MENU_TILE_SIZE}>
      <MenuRow
        icon="inbox-full"
        color="teal"
        title="Support queue"
        onPress={() => navigation.navigate('SupportQueue')}
      />
      <MenuRow
        icon="flag"
        color="plum"
        title="Reports"
        onPress={() => navigation.navigate('ReportList')}
      />
    </ListSection>
  );
}
