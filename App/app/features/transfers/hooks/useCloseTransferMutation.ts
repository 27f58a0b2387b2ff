import type { Transfer } from '@tapsake/data/transfers/schemas';

import { getErrorMessage } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { getUpgradeReason } from '@app/features/billing/upgradeReason';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Accepts or declines an incoming transfer. A plan limit opens the upgrade screen. */
export function useCloseTransferMutation({ id, itemName }: Transfer, action: 'accept' | 'decline') {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const successTitle = action === 'accept' ? `${itemName} is now yours` : 'Transfer declined';

  return useApiMutation({
    mutationFn: () => api.post(`/api/transfers/${id}/${action}`),
    onSuccess: () => showToast({ tone: 'success', title: successTitle }),
    onError(error) {
      const reason = getUpgradeReason(error);
      if (reason) {
        navigation.navigate('Upgrade', {
          reason: reason === 'tagLimit' ? 'transferAtTagLimit' : reason,
        });
      } else {
        showToast({ tone: 'danger', title: getErrorMessage(error) });
      }
    },
  });
}
