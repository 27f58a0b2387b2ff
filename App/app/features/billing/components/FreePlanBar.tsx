import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { useToast } from '@app/hooks/useToast';

import { PlanActionBar } from './PlanActionBar';

export function FreePlanBar({ onChosen }: { onChosen?: () => void }) {
  const api = useApi();
  const showToast = useToast();
  const freePlanMutation = useApiMutation({
    mutationFn: () => api.put('/api/billing/free-plan'),
    onSuccess: () => showToast({ tone: 'success', title: 'You’re on the Free plan' }),
    // The bar shows the error.
    onError: () => undefined,
  });

  return (
    <PlanActionBar
      error={freePlanMutation.error}
      terms={`Nothing is deleted. You can link a new tag whenever you have fewer than ${FREE_TAG_LIMIT}.`}
    >
      <AppButton
        label="Continue with Free"
        isPending={freePlanMutation.isPending}
        onPress={() => freePlanMutation.mutate(undefined, { onSuccess: onChosen })}
      />
    </PlanActionBar>
  );
}
