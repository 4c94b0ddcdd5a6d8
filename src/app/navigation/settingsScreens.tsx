import { BackupScreen } from '../../screens/backup/BackupScreen';
import { DeleteAllScreen } from '../../screens/settings/DeleteAllScreen';
import { DisclaimerScreen } from '../../screens/settings/DisclaimerScreen';
import { LeadDaysScreen } from '../../screens/settings/LeadDaysScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { RootStack } from './RootStack';

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="LeadDays" component={LeadDaysScreen} />
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <RootStack.Screen name="DeleteAll">
      {({ navigation }) => <DeleteAllScreen onBackUp={() => navigation.navigate('Backup')} />}
    </RootStack.Screen>
  </>
);
