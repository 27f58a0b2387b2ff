import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { PLAN_NAMES } from '@tapsake/data/billing/planRules';

import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ApprovalPage } from '../components/ApprovalPage';
import { ApprovalResult } from '../components/ApprovalResult';

export function PayPalApprovalScreen({ navigation, route }: ScreenProps<'PayPalApproval'>) {
  const { approval, isAboveUpgrade } = route.params;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isApproved, setIsApproved] = useState(false);
  const closeScreen = () => navigation.goBack();

  // However the screen closes, the plan may have changed.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void queryClient.invalidateQueries()),
    [navigation, queryClient],
  );

  function finishPurchase() {
    showToast({ tone: 'success', title: `${PLAN_NAMES[approval.plan]} plan confirmed` });
    navigation.pop(isAboveUpgrade ? 2 : 1);
  }

  return (
    <ScreenLayout
      title="PayPal"
      leftAction={{ label: isApproved ? 'Close' : 'Cancel', onPress: closeScreen }}
    >
      {isApproved ? (
        <ScrollContent>
          <ApprovalResult approval={approval} onConfirmed={finishPurchase} onRetry={closeScreen} />
        </ScrollContent>
      ) : (
        <ApprovalPage
          approval={approval}
          onApproved={() => setIsApproved(true)}
          onCancelled={closeScreen}
        />
      )}
    </ScreenLayout>
  );
}
