import type { ReactElement } from 'react';

import type { Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useOrgsQuery } from '../hooks/useOrgsQuery';

interface Props {
  orgId: string;
  title: string;
  children: (org: Org) => ReactElement;
}

/** Renders a screen while the user belongs to its organization, and the reason otherwise. */
export function OrgLoader({ orgId, title, children: renderScreen }: Props) {
  const navigation = useAppNavigation();
  const orgsQuery = useOrgsQuery();
  const org = orgsQuery.data?.find(({ id }) => id === orgId);
  if (org) return renderScreen(org);
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        {orgsQuery.data ? (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title="No longer available"
            message="You’re no longer in this organization."
          >
            <AppButton label="Close" variant="tonal" onPress={() => navigation.popToTop()} />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={orgsQuery} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
