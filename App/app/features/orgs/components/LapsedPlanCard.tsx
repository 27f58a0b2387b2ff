import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

const LAPSE_EFFECTS =
  'Checkout and finder pages still work. New tags, invitations, audits, import and export are paused.';

/** Renders nothing while the organization's plan is current. */
export function LapsedPlanCard({ org }: { org: Org }) {
  const navigation = useAppNavigation();
  if (!org.isPlanLapsed) return null;

  const canRenew = hasPermission(org.role, 'manageOrg');
  return (
    <StatusCard
      leading={<ToneIcon icon="pause" tone="warning" />}
      title="The Business plan has ended"
      titleTone="warning"
      detail={canRenew ? LAPSE_EFFECTS : `${LAPSE_EFFECTS} The Owner can renew it.`}
    >
      {canRenew && (
        <AppButton
          label="Renew Business"
          isCompact
          onPress={() => navigation.navigate('Upgrade', { reason: 'organizations' })}
        />
      )}
    </StatusCard>
  );
}
