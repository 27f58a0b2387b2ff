import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { PlanPicker } from '../components/PlanPicker';
import { UpgradeHeader } from '../components/UpgradeHeader';

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const { reason } = route.params;
  const needsBusiness = reason === 'organizations';
  const closeScreen = () => navigation.goBack();
  return (
    <ScreenLayout title="Plans" leftAction={{ label: 'Not now', onPress: closeScreen }}>
      <PlanPicker
        initialPlan={needsBusiness ? 'business' : undefined}
        plans={needsBusiness ? ['business', 'pro', 'free'] : undefined}
        header={<UpgradeHeader reason={reason} />}
        onApprovalCreated={(approval) =>
          navigation.navigate('PayPalApproval', { approval, isAboveUpgrade: true })
        }
        onFreePlanChosen={closeScreen}
      />
    </ScreenLayout>
  );
}
