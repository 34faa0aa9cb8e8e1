import type { AppointmentStatus } from '@chairday/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

// Type aliases, not interfaces: React Navigation needs their implicit index signature.
export type TabRoutes = {
  Dashboard: undefined;
  Schedule: { date?: string; workerId?: string; status?: AppointmentStatus } | undefined;
  Customers: undefined;
  Stats: undefined;
  Shop: undefined;
};

/** A null id opens an empty form. */
export type ShopRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Notifications: undefined;
  CustomerDetail: { customerId: string };
  CustomerEdit: { customerId: string | null };
  CustomerImport: undefined;
  Payments: { date?: string } | undefined;
  Earnings: undefined;
  Team: undefined;
  WorkerEdit: { workerId: string | null };
  Catalog: undefined;
  OpeningHours: undefined;
  Stories: undefined;
  StoryViewer: { storyId: string };
  ShopProfile: undefined;
  BookingRules: undefined;
  RegionSettings: undefined;
  Members: undefined;
  Account: undefined;
};

export type ShopScreenProps<Name extends keyof ShopRoutes> = NativeStackScreenProps<ShopRoutes, Name>;

/** In a sheet, only `navigate` and `goBack` exist: sheets are outside the stack. */
export function useShopNavigation(): NativeStackNavigationProp<ShopRoutes> {
  return useNavigation<NativeStackNavigationProp<ShopRoutes>>();
}
