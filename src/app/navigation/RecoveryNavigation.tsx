import { NavigationContainer } from '@react-navigation/native';
import { DeleteAllScreen } from '../../screens/settings/DeleteAllScreen';
import { type RecoveryProps, RecoveryScreen } from '../../screens/settings/RecoveryScreen';
import { RootStack } from './RootStack';

/** Replaces the app's navigator, so that none of the screens that may have failed is mounted. */
export const RecoveryNavigation = (recoveryProps: RecoveryProps) => (
  <NavigationContainer>
    <RootStack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      <RootStack.Screen name="Recovery">
        {() => <RecoveryScreen {...recoveryProps} />}
      </RootStack.Screen>
      <RootStack.Screen name="DeleteAll">
        {() => <DeleteAllScreen onDeleted={recoveryProps.onRecordsReplaced} />}
      </RootStack.Screen>
    </RootStack.Navigator>
  </NavigationContainer>
);
