import { DeadlinesScreen } from '../../screens/deadlines/DeadlinesScreen';
import { FollowUpEditorScreen } from '../../screens/deadlines/FollowUpEditorScreen';
import { RootStack } from './RootStack';

export const deadlineScreens = (
  <>
    <RootStack.Screen name="Deadlines" component={DeadlinesScreen} />
    <RootStack.Screen name="FollowUpEditor" component={FollowUpEditorScreen} />
  </>
);
