import { useAppSelector } from '../../features/store/hooks';
import { selectSettings } from '../../features/store/selectors';
import { WelcomeScreen } from '../../screens/settings/WelcomeScreen';
import { useIsMotionReduced } from '../../shared/theme/ReducedMotionProvider';
import { appealScreens } from './appealScreens';
import { costScreens } from './costScreens';
import { deadlineScreens } from './deadlineScreens';
import { letterScreens } from './letterScreens';
import { prescriptionScreens } from './prescriptionScreens';
import { RootStack } from './RootStack';
import { renderScreenLayout } from './ScreenLayout';
import { settingsScreens } from './settingsScreens';
import { TabNavigator } from './TabNavigator';
import { wizardScreens } from './wizardScreens';

export const RootNavigator = () => {
  const hasAcceptedDisclaimer = useAppSelector(
    state => selectSettings(state).disclaimerAcceptedAt !== null,
  );
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false, animation }}>
      {hasAcceptedDisclaimer ? (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Group screenLayout={renderScreenLayout}>
            {prescriptionScreens}
            {costScreens}
            {appealScreens}
            {wizardScreens}
            {letterScreens}
            {deadlineScreens}
            {settingsScreens}
          </RootStack.Group>
        </>
      ) : (
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </RootStack.Navigator>
  );
};
