import { PLAN_NAMES } from '@tapsake/data/billing/planRules';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { AppVersion } from '../components/AppVersion';
import { MENU_TILE_SIZE, MenuRow } from '../components/MenuRow';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutSection } from '../components/SignOutSection';
import { StaffSection } from '../components/StaffSection';
import { VerifyEmailCard } from '../components/VerifyEmailCard';

export function AccountMenuScreen() {
  const user = useCurrentUser();
  const navigation = useAppNavigation();

  return (
    <ScreenLayout title="More" hasLargeTitle>
      <ScrollContent>
        <ProfileCard user={user} />
        {!user.isEmailVerified && <VerifyEmailCard />}
        {user.isStaff && <StaffSection />}
        <ListSection leadingWidth={MENU_TILE_SIZE}>
          <MenuRow
            icon="star"
            color="indigo"
            title="Plans"
            value={user.isPlanLapsed ? 'Ended' : PLAN_NAMES[user.plan]}
            onPress={() => navigation.navigate('Plans')}
          />
          <MenuRow
            icon="bell"
            color="red"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <MenuRow
            icon="shield-lock"
            color="blue"
            title="Privacy"
            value={user.shareContact ? 'Contact shared' : 'Contact hidden'}
            onPress={() => navigation.navigate('Privacy')}
          />
          <MenuRow
            icon="hand-extended"
            color="orange"
            title="Lending tools"
            onPress={() => navigation.navigate('LendingTools')}
          />
          <MenuRow
            icon="calendar-clock"
            color="orange"
            title="Inspections"
            onPress={() => navigation.navigate('InspectionList', {})}
          />
        </ListSection>
        <ListSection footer="Questions, tag replacements, business onboarding or ideas. We reply within one business day.">
          <MenuRow
            icon="lifebuoy"
            color="green"
            title="Support"
            onPress={() => navigation.navigate('Support')}
          />
        </ListSection>
        <SignOutSection />
        <AppVersion />
      </ScrollContent>
    </ScreenLayout>
  );
}
