import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { CancelSubscriptionButton } from '../components/CancelSubscriptionButton';
import { PlanPicker } from '../components/PlanPicker';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>) {
  return (
    <ScreenLayout title="Plans">
      <PlanPicker
        footer={<CancelSubscriptionButton />}
        onApprovalCreated={(approval) =>
          navigation.navigate('PayPalApproval', { approval, isAboveUpgrade: false })
        }
      />
    </ScreenLayout>
  );
}
