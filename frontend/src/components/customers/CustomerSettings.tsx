import type { Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCustomerVisitsQuery, useEraseCustomerMutation, useSetCustomerBlockedMutation } from '../../api/customers';
import { useColors } from '../../theme';
import { PortalAccessRow } from '../portal/PortalAccessRow';
import { askConfirmation, ListCard, ListRow, openSheet, Section, showToast, SwitchRow } from '../ui';
import { MergePickerSheet, type MergeProps } from './MergeSheet';

export function OnlineBookingSettings({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const setBlocked = useSetCustomerBlockedMutation();
  return (
    <Section title={t('customers.detail.onlineBooking')}>
      <ListCard>
        <PortalAccessRow customer={customer} />
        <SwitchRow
          icon="ban-outline"
          title={t('customers.detail.block')}
          subtitle={t('customers.detail.blockHint')}
          value={customer.online_booking_blocked}
          requiresConnection
          onChange={(isBlocked) => setBlocked.mutate({ customer_id: customer.id, online_booking_blocked: isBlocked })}
        />
      </ListCard>
    </Section>
  );
}

export function RecordActions({ customer, onMerged, onErased }: MergeProps & { onErased: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const eraseCustomer = useEraseCustomerMutation();
  const upcomingVisits = useCustomerVisitsQuery(customer.id, 'upcoming').data ?? [];

  function confirmErasure(): void {
    const warnings = upcomingVisits.length > 0 ? [t('customers.erase.upcomingWarning')] : [];
    const onSuccess = (): void => {
      showToast({ message: t('customers.erase.done') });
      onErased();
    };
    askConfirmation({
      title: t('customers.erase.title', { name: customer.name }),
      message: [t('customers.erase.message'), ...warnings].join('\n\n'),
      confirmLabel: t('customers.erase.confirm'),
      isDestructive: true,
      onConfirm: () => eraseCustomer.mutate({ customer_id: customer.id }, { onSuccess }),
    });
  }

  return (
    <Section title={t('customers.detail.record')}>
      <ListCard>
        <ListRow
          icon="git-merge-outline"
          title={t('customers.merge.action')}
          subtitle={t('customers.merge.actionHint')}
          requiresConnection
          onPress={() => openSheet(<MergePickerSheet customer={customer} onMerged={onMerged} />)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('customers.erase.action')}
          subtitle={t('customers.erase.actionHint')}
          trailing={eraseCustomer.isPending ? <ActivityIndicator aria-hidden color={colors.danger} /> : undefined}
          isDisabled={eraseCustomer.isPending}
          requiresConnection
          onPress={confirmErasure}
        />
      </ListCard>
    </Section>
  );
}
