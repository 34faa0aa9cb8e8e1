import type { Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPortalAccessMutation } from '../../api/portal';
import { showToast, SwitchRow } from '../ui';

export function PortalAccessRow({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const setAccess = useSetPortalAccessMutation();
  const isEnabled = setAccess.isPending ? setAccess.variables.enabled : customer.portal_enabled;
  const hintKey = isEnabled ? 'portal.access.enabledHint' : 'portal.access.disabledHint';

  function changeAccess(enabled: boolean): void {
    const message = t(enabled ? 'portal.access.invited' : 'portal.access.revoked');
    setAccess.mutate({ customer_id: customer.id, enabled }, { onSuccess: () => showToast({ message }) });
  }

  return (
    <SwitchRow
      icon="link-outline"
      title={t('portal.access.title')}
      subtitle={t(customer.phone === null ? 'portal.access.needsPhone' : hintKey)}
      value={isEnabled}
      isDisabled={customer.phone === null}
      requiresConnection
      onChange={changeAccess}
    />
  );
}
