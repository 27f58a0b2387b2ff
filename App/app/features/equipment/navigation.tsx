import { MODAL_OPTIONS, RootStack } from '@app/navigation/RootStack';

import { EquipmentRecordEditScreen } from './screens/EquipmentRecordEditScreen';
import { InspectionListScreen } from './screens/InspectionListScreen';
import { ServiceHistoryScreen } from './screens/ServiceHistoryScreen';

declare module '@app/navigation/RootStack' {
  interface RouteParams {
    EquipmentRecordEdit: { itemId: string };
    /** Without `orgId`, the list holds the user's personal items. */
    InspectionList: { orgId?: string };
    ServiceHistory: { itemId: string };
  }
}

export const equipmentScreens = (
  <>
    <RootStack.Screen
      name="EquipmentRecordEdit"
      component={EquipmentRecordEditScreen}
      options={MODAL_OPTIONS}
    />
    <RootStack.Screen name="InspectionList" component={InspectionListScreen} />
    <RootStack.Screen name="ServiceHistory" component={ServiceHistoryScreen} />
  </>
);
