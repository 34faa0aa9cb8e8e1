import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useMember } from '../hooks/use-shop';
import { useServices, type AppServices } from '../services/app-services';
import type { PushPermission } from '../services/push-service';
import { storePushTokens } from './push-token';

const PUSH_STATUS_KEY = ['push-status'];
const PROMPT_DISMISSED_STORAGE_KEY = 'chairday.push-prompt-dismissed';

interface PushStatus {
  permission: PushPermission;
  isPromptDismissed: boolean;
}

async function registerDevice({ firebase, pushService }: AppServices, userId: string): Promise<void> {
  const token = await pushService.register();
  if (token !== null) await storePushTokens(firebase, userId, token);
}

export function usePushStatusQuery(): UseQueryResult<PushStatus> {
  const { pushService } = useServices();
  return useQuery({
    queryKey: PUSH_STATUS_KEY,
    queryFn: async () => ({
      permission: await pushService.getPermission(),
      isPromptDismissed: (await AsyncStorage.getItem(PROMPT_DISMISSED_STORAGE_KEY)) !== null,
    }),
  });
}

function usePushStatusMutation(mutationFn: () => Promise<void>): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => queryClient.invalidateQueries({ queryKey: PUSH_STATUS_KEY }) });
}

/** Shows the system's permission prompt, and stores the token when it is granted. */
export function useEnablePushMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const userId = useMember().user_id;
  return usePushStatusMutation(() => registerDevice(services, userId));
}

export function useDismissPushPromptMutation(): UseMutationResult<void, Error, void> {
  return usePushStatusMutation(() => AsyncStorage.setItem(PROMPT_DISMISSED_STORAGE_KEY, 'true'));
}

/** Stores the device's token at launch and on each return to the app: the token and the permission can both change. */
export function usePushTokenSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useMember().user_id;

  useEffect(() => {
    async function syncToken(): Promise<void> {
      void queryClient.invalidateQueries({ queryKey: PUSH_STATUS_KEY });
      if ((await services.pushService.getPermission()) === 'granted') await registerDevice(services, userId);
    }
    // After a failure the stored token stays as it is, and the next return to the app repeats the attempt.
    const attemptSync = (): void => void syncToken().catch(() => undefined);

    attemptSync();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') attemptSync();
    });
    return () => subscription.remove();
  }, [services, queryClient, userId]);
}
