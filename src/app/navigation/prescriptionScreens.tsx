import { PlanEditorScreen } from '../../screens/plans/PlanEditorScreen';
import { PlansScreen } from '../../screens/plans/PlansScreen';
import { PrescriptionEditorScreen } from '../../screens/prescriptions/PrescriptionEditorScreen';
import { RootStack } from './RootStack';

export const prescriptionScreens = (
  <>
    <RootStack.Screen name="PrescriptionEditor" component={PrescriptionEditorScreen} />
    <RootStack.Screen name="Plans" component={PlansScreen} />
    <RootStack.Screen name="PlanEditor" component={PlanEditorScreen} />
  </>
);
