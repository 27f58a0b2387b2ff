import { useEffect, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { hasErrorCode } from '@app/api/ApiError';
import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { NoticeCard } from '@app/components/NoticeCard';
import { QueryPlaceholder, type QueryStatus } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';

import { PublicItemCard } from '../components/PublicItemCard';
import { PublicItemSkeleton } from '../components/PublicItemSkeleton';
import { usePublicTagQuery } from '../hooks/usePublicTagQuery';
import { useVisitReport } from '../hooks/useVisitReport';

function PublicTagPlaceholder({ query }: { query: QueryStatus }) {
  if (!hasErrorCode(query.error, 'NOT_FOUND')) {
    return <QueryPlaceholder query={query} skeleton={<PublicItemSkeleton />} />;
  }
  return (
    <EmptyState
      icon="tag-off-outline"
      tone="neutral"
      title="This tag isn’t in use"
      message="It isn’t linked to an item, so there is no owner to message."
    />
  );
}

export function FinderViewScreen({ route, navigation }: ScreenProps<'FinderView'>) {
  const [defaultScanId] = useState(() => generateUuid());
  const { tagCode, scanId = defaultScanId, isPreview = false } = route.params;
  const query = usePublicTagQuery(tagCode);
  const resumedThread = isPreview ? undefined : query.data?.resumedThread;
  const title = isPreview ? 'Public Page' : 'Found Item';
  useVisitReport({ tagCode, scanId }, !isPreview);

  useEffect(() => {
    if (!resumedThread) return;
    const { threadId, finderToken } = resumedThread;
    navigation.replace('Thread', { threadId, finderToken });
  }, [navigation, resumedThread]);

  if (!query.data || resumedThread) {
    return (
      <ScreenLayout title={title}>
        <ScrollContent>
          <PublicTagPlaceholder query={query} />
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const { item } = query.data;
  const composerParams = { tagCode, scanId, itemName: item.name, thumbnailUrl: item.thumbnailUrl };
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        {isPreview && (
          <NoticeCard tone="primary" icon="eye-outline" title="This is what a finder sees" />
        )}
        <PublicItemCard item={item} />
      </ScrollContent>
      <BottomBar>
        <AppButton
          label="Message owner"
          icon="message-text"
          isDisabled={isPreview}
          onPress={() => navigation.navigate('FinderComposer', composerParams)}
        />
        <Footnote
          icon="shield-check-outline"
          text="No account needed. You stay anonymous."
          isCentered
        />
      </BottomBar>
    </ScreenLayout>
  );
}
