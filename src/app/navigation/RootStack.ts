import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from '../../shared/navigation/routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();
