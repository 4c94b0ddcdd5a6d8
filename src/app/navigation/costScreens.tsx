import { MonthPaymentsScreen } from '../../screens/payments/MonthPaymentsScreen';
import { PaymentEditorScreen } from '../../screens/payments/PaymentEditorScreen';
import { PrescriptionCostsScreen } from '../../screens/payments/PrescriptionCostsScreen';
import { RootStack } from './RootStack';

export const costScreens = (
  <>
    <RootStack.Screen name="PaymentEditor" component={PaymentEditorScreen} />
    <RootStack.Screen name="MonthPayments" component={MonthPaymentsScreen} />
    <RootStack.Screen name="PrescriptionCosts" component={PrescriptionCostsScreen} />
  </>
);
