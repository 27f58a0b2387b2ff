import { StyleSheet, View } from 'react-native';

import { includesPlan, PLAN_NAMES } from '@tapsake/data/billing/planRules';
import type { ThreadPage } from '@tapsake/data/chat/schemas';
import { supportTopicSchema } from '@tapsake/data/support/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { usePagedQuery } from '@app/api/usePagedQuery';
import { BrandMark } from '@app/components/BrandMark';
import { Footnote } from '@app/components/Footnote';
import { ListSection } from '@app/components/ListSection';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SectionTitle } from '@app/components/SectionTitle';
import { StatusCard } from '@app/components/StatusCard';
import { ThreadRow } from '@app/features/chat/components/ThreadRow';
import { useRefetchOnThreadChange } from '@app/features/chat/hooks/useRefetchOnThreadChange';
import { OfflineBanner } from '@app/features/offline/components/OfflineBanner';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { TopicRow } from '../components/TopicRow';

const getRows = (page: ThreadPage) => page.threads;

function SupportHeader({ hasThreads }: { hasThreads: boolean }) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <View style={styles.header}>
      <StatusCard
        leading={<BrandMark size={44} />}
        title="How can we help?"
        detail="We reply within one business day."
      >
        {includesPlan(user, 'pro') && (
          <Footnote
            icon="lightning-bolt-outline"
            text={`Your ${PLAN_NAMES[user.plan]} plan includes priority support.`}
          />
        )}
      </StatusCard>
      <ListSection title="Choose a topic" leadingWidth={30}>
        {supportTopicSchema.options.map((topic) => (
          <TopicRow
            key={topic}
            topic={topic}
            onPress={() => navigation.navigate('SupportRequest', { topic })}
          />
        ))}
      </ListSection>
      {hasThreads && <SectionTitle title="Your requests" />}
    </View>
  );
}

export function SupportScreen() {
  const threadsQuery = usePagedQuery({ path: '/api/support-threads', getRows });
  useRefetchOnThreadChange(threadsQuery.refetch);

  return (
    <ScreenLayout title="Support">
      <OfflineBanner />
      <PagedList
        query={threadsQuery}
        header={<SupportHeader hasThreads={Boolean(threadsQuery.data?.length)} />}
        renderRow={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <Footnote
            icon="message-text-outline"
            text="Our replies appear here and in your Inbox."
            isCentered
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingVertical: spacing.sm },
});
