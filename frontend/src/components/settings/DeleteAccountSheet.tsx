import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/auth';
import { useUserShopsQuery } from '../../api/user-shops';
import { useFormatter } from '../../hooks/use-formatter';
import { RequestError } from '../auth/RequestError';
import { ListSkeleton, Notice, QueryContent, Sheet, Text } from '../ui';
import { HoldButton } from './HoldButton';

export function DeleteAccountSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const shopsQuery = useUserShopsQuery();
  const deletion = useDeleteAccountMutation();
  const ownedNames = shopsQuery.data?.filter(({ member }) => member.role === 'owner').map(({ shop }) => shop.name);

  return (
    <Sheet
      title={t('account.deleteAccount.title')}
      footer={
        ownedNames?.length === 0 && (
          <HoldButton
            label={t('account.deleteAccount.hold')}
            confirmLabel={t('account.deleteAccount.action')}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate()}
          />
        )
      }
    >
      <Text color="textSecondary">{t('account.deleteAccount.message')}</Text>
      <QueryContent query={{ ...shopsQuery, data: ownedNames }} skeleton={<ListSkeleton rowCount={1} />}>
        {(names) =>
          names.length > 0 && (
            <Notice tone="warning" message={t('account.deleteAccount.ownsShops', { names: formatList(names) })} />
          )
        }
      </QueryContent>
      <RequestError error={deletion.error} onRetry={() => deletion.mutate()} />
    </Sheet>
  );
}
