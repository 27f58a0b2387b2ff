import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { spacing } from '@app/theme/metrics';

import { TeamIllustration } from './TeamIllustration';
import { useOrgCreation } from './useOrgCreation';

const BENEFITS = [
  {
    icon: 'account-arrow-right',
    color: 'indigo',
    title: 'Tool checkout',
    detail: 'Tap to take, tap to return.',
  },
  {
    icon: 'warehouse',
    color: 'teal',
    title: 'Sites, vans and warehouses',
    detail: 'See where everything belongs.',
  },
  {
    icon: 'clipboard-check',
    color: 'green',
    title: 'Audits',
    detail: 'Scan the floor and get a PDF.',
  },
  {
    icon: 'account-multiple',
    color: 'blue',
    title: 'Roles and activity',
    detail: 'Know who did what, and export it.',
  },
] as const;

/** The tab of a user who belongs to no organization. */
export function OrgIntroduction() {
  const { email } = useCurrentUser();
  const { hasBusinessPlan, startOrgCreation } = useOrgCreation();
  return (
    <>
      <View style={styles.heading}>
        <TeamIllustration />
        <AppText role="heading" variant="sectionTitle" isCentered>
          Know who has every tool
        </AppText>
        <AppText color="textSecondary" isCentered>
          An organization shares its tags and items with your whole team.
        </AppText>
      </View>
      <ListSection leadingWidth={30}>
        {BENEFITS.map(({ icon, color, title, detail }) => (
          <ListRow
            key={title}
            title={title}
            detail={detail}
            leading={<IconTile icon={icon} color={color} />}
          />
        ))}
      </ListSection>
      <View style={styles.action}>
        <AppButton
          label={hasBusinessPlan ? 'Create organization' : 'Upgrade to Business'}
          onPress={startOrgCreation}
        />
        <AppText variant="detail" color="textSecondary" isCentered>
          Joining a team is free. Ask its Owner or an Admin to invite {email}.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  action: { gap: spacing.md },
});
