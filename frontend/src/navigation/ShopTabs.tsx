import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { ShopScreen } from '../screens/settings/ShopScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function ShopTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Customers" component={CustomersScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Shop" component={ShopScreen} />
    </Tabs.Navigator>
  );
}
