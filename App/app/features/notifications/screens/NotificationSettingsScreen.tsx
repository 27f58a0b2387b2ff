import { StyleSheet, View } from 'react-native';

import { notificationCategorySchema } from '@tapsake/data/notifications/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { Footnote } from '@app/components/Footnote';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ListSkeleton } from '@app/components/Skeleton';
import { spacing } from '@app/theme/metrics';

import { PermissionCard } from '../components/PermissionCard';
import { PreferenceCard } from '../components/PreferenceCard';
import { usePreferencesQuery } from '../hooks/usePreferencesQuery';

function PreferencesSkeleton() {
  return notificationCategorySchema.options.map((category) => (
    <ListSkeleton key={category} rowCount={1} />
  ));
}

export function NotificationSettingsScreen() {
  const { email } = useCurrentUser();
  const preferencesQuery = usePreferencesQuery();
  const preferences = preferencesQuery.data;

  return (
    <ScreenLayout title="Notifications">
      <ScrollContent>
        <PermissionCard />
        {preferences ? (
          <>
            {preferences.map((preference) => (
              <PreferenceCard key={preference.category} preference={preference} />
            ))}
            <View style={styles.notes}>
              <Footnote
                icon="email-outline"
                text={`Emails you turn on go to ${email}, even if this phone blocks notifications.`}
              />
              <Footnote
                icon="bell-outline"
                text="Push works while Tapsake is running. When it’s closed, alerts reach you by email."
              />
            </View>
          </>
        ) : (
          <QueryPlaceholder query={preferencesQuery} skeleton={<PreferencesSkeleton />} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md },
});
