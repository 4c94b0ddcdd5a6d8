import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppealsScreen } from '../../screens/appeals/AppealsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { CostsScreen } from '../../screens/payments/CostsScreen';
import { PrescriptionsScreen } from '../../screens/prescriptions/PrescriptionsScreen';
import type { TabRoutes } from '../../shared/navigation/routes';
import { renderScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderScreenLayout}
    screenOptions={{ headerShown: false, lazy: false }}
  >
    <Tabs.Screen name="Home" component={HomeScreen} />
    <Tabs.Screen name="Prescriptions" component={PrescriptionsScreen} />
    <Tabs.Screen name="Costs" component={CostsScreen} />
    <Tabs.Screen name="Appeals" component={AppealsScreen} />
  </Tabs.Navigator>
);
