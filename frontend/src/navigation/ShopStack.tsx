import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { CustomerEditScreen } from '../screens/customers/CustomerEditScreen';
import { CustomerImportScreen } from '../screens/customers/CustomerImportScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { BookingRulesScreen } from '../screens/settings/BookingRulesScreen';
import { MembersScreen } from '../screens/settings/MembersScreen';
import { RegionSettingsScreen } from '../screens/settings/RegionSettingsScreen';
import { ShopProfileScreen } from '../screens/settings/ShopProfileScreen';
import { EarningsScreen } from '../screens/stats/EarningsScreen';
import { PaymentsScreen } from '../screens/stats/PaymentsScreen';
import { StoriesScreen } from '../screens/stories/StoriesScreen';
import { StoryViewerScreen } from '../screens/stories/StoryViewerScreen';
import { OpeningHoursScreen } from '../screens/team/OpeningHoursScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { WorkerEditScreen } from '../screens/team/WorkerEditScreen';
import type { ShopRoutes } from './routes';
import { ShopTabs } from './ShopTabs';

const Stack = createNativeStackNavigator<ShopRoutes>();

/** From iOS 26 a swipe anywhere goes back, which would take a screen's own sideways drags. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function ShopStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ShopTabs} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
      <Stack.Screen name="CustomerImport" component={CustomerImportScreen} />
      <Stack.Screen name="Payments" component={PaymentsScreen} />
      <Stack.Screen name="Earnings" component={EarningsScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="WorkerEdit" component={WorkerEditScreen} />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
      <Stack.Screen name="Stories" component={StoriesScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen
        name="StoryViewer"
        component={StoryViewerScreen}
        options={{ ...EDGE_SWIPE_ONLY, animation: 'fade' }}
      />
      <Stack.Screen name="ShopProfile" component={ShopProfileScreen} />
      <Stack.Screen name="BookingRules" component={BookingRulesScreen} />
      <Stack.Screen name="RegionSettings" component={RegionSettingsScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
