import type { ReactNode } from 'react';

import { hasPermission } from '@tapsake/data/orgs/permissions';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScrollContent } from '@app/components/ScrollContent';
import { useOrgsQuery } from '@app/features/orgs/hooks/useOrgsQuery';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Shows `children` when the role and the plan allow import and export, and the reason otherwise. */
export function CsvAccessGuard({ orgId, children }: { orgId: string; children: ReactNode }) {
  const navigation = useAppNavigation();
  const orgsQuery = useOrgsQuery();
  if (!orgsQuery.data) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={orgsQuery} />
      </ScrollContent>
    );
  }

  const org = orgsQuery.data.find(({ id }) => id === orgId);
  if (!org || !hasPermission(org.role, 'importAndExport')) {
    return (
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title="For the Owner and Admins"
          message="Ask one of them to import or export for you."
        />
      </ScrollContent>
    );
  }

  if (org.isPlanLapsed) {
    const isOwner = org.role === 'owner';
    return (
      <ScrollContent>
        <EmptyState
          icon="star-outline"
          tone="info"
          title="Part of the Business plan"
          message={`${isOwner ? 'Renew' : 'Ask the Owner to renew'} the plan to import and export again. Nothing has been deleted.`}
        >
          {isOwner && (
            <AppButton
              label="Renew Business"
              onPress={() => navigation.navigate('Upgrade', { reason: 'organizations' })}
            />
          )}
        </EmptyState>
      </ScrollContent>
    );
  }
  return children;
}
