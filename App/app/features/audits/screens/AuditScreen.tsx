import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPermission } from '@tapsake/data/orgs/permissions';

import { hasErrorCode } from '@app/api/ApiError';
import { BottomBar } from '@app/components/BottomBar';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { OrgLoader } from '@app/features/orgs/components/OrgLoader';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { AuditLineList } from '../components/AuditLineList';
import { AuditSummary } from '../components/AuditSummary';
import { RejectedAuditCard } from '../components/RejectedAuditCard';
import { AuditPlaceholder, ReplicaLoader } from '../components/ReplicaLoader';
import { useDiscardAction } from '../hooks/useDiscardAction';
import { buildDownloadOptions } from '../hooks/useReplicaQuery';
import type { AuditReplica } from '../replica/AuditReplica';
import { OpenReportButton } from '../report/OpenReportButton';
import { ScanControls } from '../scanning/ScanControls';

const OPEN_POLL_INTERVAL_MS = 3_000;
/** Only a late upload changes a finished audit. */
const FINISHED_POLL_INTERVAL_MS = 30_000;

interface Props {
  title: string;
  replica: AuditReplica;
  canManage: boolean;
}

function AuditContent({ title, replica, canManage }: Props) {
  const state = useSyncExternalStore(replica.subscribe, replica.getState);
  const { audit } = state;
  const isOpen = audit.finishedAt === null;
  const downloadQuery = useQuery({
    ...buildDownloadOptions(replica),
    refetchInterval: isOpen ? OPEN_POLL_INTERVAL_MS : FINISHED_POLL_INTERVAL_MS,
  });
  const discardAction = useDiscardAction(replica);
  const [search, setSearchText] = useSearchText();

  const wasUploaded = audit.revision > 0;
  const isNotFound = hasErrorCode(downloadQuery.error, 'NOT_FOUND');
  const hasLines = state.lineRevision > 0 || audit.tally.expectedCount > 0;
  if (wasUploaded && (isNotFound || !hasLines)) {
    return <AuditPlaceholder title={title} query={downloadQuery} />;
  }

  const isRejected = isNotFound && !wasUploaded;
  const header = (
    <View style={styles.header}>
      {isRejected && <RejectedAuditCard replica={replica} />}
      <AuditSummary audit={audit} />
    </View>
  );
  return (
    <ScreenLayout
      title={title}
      search={{ placeholder: 'Search audit', onChangeText: setSearchText }}
      rightAction={isRejected || (isOpen && canManage) ? discardAction : undefined}
    >
      <AuditLineList replica={replica} state={state} search={search} header={header} />
      {(isOpen || canManage) && (
        <BottomBar>
          {isOpen ? (
            <ScanControls
              replica={replica}
              missingCount={audit.tally.missingCount}
              canFinish={canManage}
            />
          ) : (
            <OpenReportButton replica={replica} />
          )}
        </BottomBar>
      )}
    </ScreenLayout>
  );
}

/** An audit in progress, which becomes its result at the finish. */
export function AuditScreen({ route }: ScreenProps<'Audit'>) {
  const { audit } = route.params;
  const title = `${audit.siteName} audit`;
  return (
    <OrgLoader orgId={audit.orgId} title={title}>
      {(org) => (
        <ReplicaLoader audit={audit} title={title}>
          {(replica) => (
            <AuditContent
              title={title}
              replica={replica}
              canManage={hasPermission(org.role, 'manageAudits')}
            />
          )}
        </ReplicaLoader>
      )}
    </OrgLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
});
