import { StyleSheet, View } from 'react-native';

import { type Entitlement, includesPlan, PLAN_NAMES } from '@tapsake/data/billing/planRules';
import type { ThreadPage } from '@tapsake/data/chat/schemas';
import { supportTopicSchema } from '@tapsake/data/support/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { usePagedQuery } from '@app/api/usePagedQuery';
import { BrandMark } from '@app/components/BrandMark';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SectionTitle } from '@app/components/SectionTitle';
import { StatusCard } from '@app/components/StatusCard';
import { ThreadRow } from '@app/features/chat/components/ThreadRow';
import { useRefetchOnThreadChange } from '@app/features/chat/hooks/useRefetchOnThreadChange';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { TopicRow } from '../components/TopicRow';

const getRows = (page: ThreadPage) => page.threads;

function describeReplyTime(entitlement: Entitlement): string {
  const replyTime = 'We reply within one business day.';
  return includesPlan(entitlement, 'pro')
    ? `${replyTime} Your ${PLAN_NAMES[entitlement.plan]} plan includes priority support.`
    : replyTime;
}

function SupportHeader() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <View style={styles.header}>
      <StatusCard
        leading={<BrandMark size={44} />}
        title="How can we help?"
        detail={describeReplyTime(user)}
      />
      <ListSection title="Choose a topic" leadingWidth={30}>
        {supportTopicSchema.options.map((topic) => (
          <TopicRow
            key={topic}
            topic={topic}
            onPress={() => navigation.navigate('SupportRequest', { topic })}
          />
        ))}
      </ListSection>
      <SectionTitle title="Your requests" />
    </View>
  );
}

export function SupportScreen() {
  const threadsQuery = usePagedQuery({ path: '/api/support-threads', getRows });
  useRefetchOnThreadChange(threadsQuery.refetch);

  return (
    <ScreenLayout title="Support">
      <PagedList
        query={threadsQuery}
        header={<SupportHeader />}
        renderRow={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <ListSection>
            <ListRow title="No requests yet" detail="Our replies appear here and in your Inbox." />
          </ListSection>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingTop: spacing.sm },
});
