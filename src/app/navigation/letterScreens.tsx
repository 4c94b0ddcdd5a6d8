import { LetterScreen } from '../../screens/letters/LetterScreen';
import { RootStack } from './RootStack';

export const letterScreens = <RootStack.Screen name="Letter" component={LetterScreen} />;
