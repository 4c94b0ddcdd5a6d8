import { AppealDetailScreen } from '../../screens/appeals/AppealDetailScreen';
import { CallLogEditorScreen } from '../../screens/appeals/CallLogEditorScreen';
import { DenialEditorScreen } from '../../screens/appeals/DenialEditorScreen';
import { EscalateScreen } from '../../screens/appeals/EscalateScreen';
import { MarkApprovedScreen } from '../../screens/appeals/MarkApprovedScreen';
import { MarkDeniedScreen } from '../../screens/appeals/MarkDeniedScreen';
import { MarkSubmittedScreen } from '../../screens/appeals/MarkSubmittedScreen';
import { RootStack } from './RootStack';

export const appealScreens = (
  <>
    <RootStack.Screen name="AppealDetail" component={AppealDetailScreen} />
    <RootStack.Screen name="MarkSubmitted" component={MarkSubmittedScreen} />
    <RootStack.Screen name="MarkApproved" component={MarkApprovedScreen} />
    <RootStack.Screen name="MarkDenied" component={MarkDeniedScreen} />
    <RootStack.Screen name="Escalate" component={EscalateScreen} />
    <RootStack.Screen name="DenialEditor" component={DenialEditorScreen} />
    <RootStack.Screen name="CallLogEditor" component={CallLogEditorScreen} />
  </>
);
