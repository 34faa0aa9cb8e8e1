import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { PasswordScreen } from '../screens/auth/PasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthRoutes } from './onboarding-routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
