import { pushDataSchema, type PushData } from '@chairday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { usePushTokenSync } from '../../api/push-registration';
import { useShopScope } from '../../api/shop-scope';
import { invalidateResources } from '../../api/use-shop-mutation';
import { useServices } from '../../services/app-services';
import type { PushMessage } from '../../services/push-service';
import { selectShop } from '../../stores/session';
import { AppointmentDetailSheet } from '../appointment/AppointmentDetailSheet';
import { openSheet } from '../ui';

// A store, because switching to the message's shop remounts the listener.
const useTappedMessageStore = create<{ target: PushData | null }>(() => ({ target: null }));

function handleTap({ data }: PushMessage): void {
  const target = pushDataSchema.safeParse(data).data;
  if (target === undefined) return;
  selectShop(target.shop_id);
  useTappedMessageStore.setState({ target });
}

/** Keeps the push token current, refreshes the bell on a message, and opens the appointment of a tapped one. */
export function PushListener(): ReactNode {
  const { pushService } = useServices();
  const scope = useShopScope();
  const queryClient = useQueryClient();
  const target = useTappedMessageStore((state) => state.target);
  usePushTokenSync();

  useEffect(() => pushService.onOpen(handleTap), [pushService]);

  useEffect(
    () => pushService.onReceive(() => invalidateResources(queryClient, scope, ['member_alerts'])),
    [pushService, queryClient, scope],
  );

  useEffect(() => {
    if (target?.shop_id !== scope.shopId) return;
    useTappedMessageStore.setState({ target: null });
    // Above any open sheet, so that an unsaved form is kept.
    openSheet(<AppointmentDetailSheet appointmentId={target.appointment_id} />);
  }, [target, scope.shopId]);

  return null;
}
