import { WizardScreen } from '../../screens/wizard/WizardScreen';
import { RootStack } from './RootStack';

export const wizardScreens = <RootStack.Screen name="Wizard" component={WizardScreen} />;
