import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { AppButton } from '@app/components/AppButton';
import { ButtonRow } from '@app/components/ButtonRow';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { UserAvatar } from '@app/components/UserAvatar';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatDayAndTime } from '@app/utils/formatDates';

import { useManualHolderChange } from '../hooks/useManualHolderChange';

export function CheckoutStatusCard({ item }: { item: Item }) {
  const { checkout, orgId } = item;
  const user = useCurrentUser();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { mutate: changeHolder, isPending } = useManualHolderChange();
  const isLost = item.status === 'lost';
  if (!orgId || (!checkout && item.status !== 'active')) return null;

  if (!checkout) {
    return (
      <StatusCard
        leading={<ToneIcon icon="check" tone="success" />}
        title="Available"
        detail="Scan its tag, or check it out here"
      >
        <AppButton label="Check out" isPending={isPending} onPress={() => changeHolder(item)} />
      </StatusCard>
    );
  }

  const { holderName } = checkout;
  const isHolder = checkout.holderUserId === user.id;
  const canManage = hasPermission(item.role, 'manageCheckouts');

  async function returnItem() {
    const isConfirmed =
      isHolder ||
      (await requestConfirmation({
        title: `Return it for ${holderName}?`,
        message: `${item.name} becomes available to everyone.`,
        confirmLabel: 'Return',
      }));
    if (isConfirmed) changeHolder(item);
  }

  return (
    <StatusCard
      leading={<UserAvatar name={holderName} />}
      title={`Held by ${isHolder ? 'you' : holderName}`}
      detail={`Since ${formatDayAndTime(checkout.checkedOutAt)}`}
    >
      {(isHolder || canManage) && (
        <ButtonRow>
          {canManage && !isLost && (
            <AppButton
              label="Reassign"
              variant="tonal"
              onPress={() => navigation.navigate('Reassign', { orgId, itemId: item.id, checkout })}
            />
          )}
          <AppButton
            label="Return"
            variant={isLost ? 'tonal' : 'filled'}
            isPending={isPending}
            onPress={() => void returnItem()}
          />
        </ButtonRow>
      )}
    </StatusCard>
  );
}
