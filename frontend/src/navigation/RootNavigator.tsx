import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAuthSubscription } from '../api/auth';
import { useClosedShopCleanup } from '../api/closed-shop-cleanup';
import { useSessionStore } from '../stores/session';
import { AuthStack } from './AuthStack';
import { NavigationRoot } from './NavigationRoot';
import { OnboardingStack } from './OnboardingStack';
import { OpenShop } from './OpenShop';

/** Chooses between signing in, picking a shop and the open shop. */
export function RootNavigator(): ReactNode {
  useAuthSubscription();
  const user = useSessionStore((state) => state.user);
  const shopId = useSessionStore((state) => (state.user ? state.shopIdsByUser[state.user.id] : null));
  const isRestored = user !== undefined;
  useClosedShopCleanup(isRestored && !shopId);

  useEffect(() => {
    if (isRestored) void hideAsync();
  }, [isRestored]);

  if (!isRestored) return null;
  if (user && shopId) return <OpenShop key={`${user.id}/${shopId}`} shopId={shopId} userId={user.id} />;
  return <NavigationRoot key={user?.id}>{user ? <OnboardingStack /> : <AuthStack />}</NavigationRoot>;
}
