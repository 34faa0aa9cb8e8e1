import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CreateShopScreen } from '../screens/auth/CreateShopScreen';
import { ShopPickerScreen } from '../screens/auth/ShopPickerScreen';
import type { OnboardingRoutes } from './onboarding-routes';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export function OnboardingStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ShopPicker" component={ShopPickerScreen} />
      <Stack.Screen name="CreateShop" component={CreateShopScreen} />
    </Stack.Navigator>
  );
}
