import type { ReactElement } from 'react';

import type { Audit } from '@tapsake/data/audits/schemas';

import { QueryPlaceholder, type QueryStatus } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ListSkeleton, SkeletonBlock } from '@app/components/Skeleton';

import { useReplicaQuery } from '../hooks/useReplicaQuery';
import type { AuditReplica } from '../replica/AuditReplica';

const AUDIT_SKELETON = (
  <>
    <SkeletonBlock height={172} />
    <ListSkeleton rowCount={4} />
  </>
);

export function AuditPlaceholder({ title, query }: { title: string; query: QueryStatus }) {
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        <QueryPlaceholder query={query} skeleton={AUDIT_SKELETON} />
      </ScrollContent>
    </ScreenLayout>
  );
}

interface Props {
  audit: Audit;
  title: string;
  children: (replica: AuditReplica) => ReactElement;
}

export function ReplicaLoader({ audit, title, children: renderScreen }: Props) {
  const replicaQuery = useReplicaQuery(audit);
  if (!replicaQuery.data) return <AuditPlaceholder title={title} query={replicaQuery} />;
  return renderScreen(replicaQuery.data);
}
