import type { Transfer } from '@tapsake/data/transfers/schemas';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** A rejection that the recipient can resolve opens the screen on which they do so. */
export function useCloseTransferMutation({ id, itemName }: Transfer, action: 'accept' | 'decline') {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const successTitle = action === 'accept' ? `${itemName} is now yours` : 'Transfer declined';

  return useApiMutation({
    mutationFn: () => api.post(`/api/transfers/${id}/${action}`),
    onSuccess: () => showToast({ tone: 'success', title: successTitle }),
    onError(error) {
      if (hasErrorCode(error, 'TAG_LIMIT_REACHED')) {
        navigation.navigate('Upgrade', { reason: 'tagLimit' });
      } else if (hasErrorCode(error, 'PLAN_LAPSED')) {
        navigation.navigate('Upgrade', { reason: 'planLapsed' });
      } else {
        showToast({ tone: 'danger', title: getErrorMessage(error) });
      }
    },
  });
}
