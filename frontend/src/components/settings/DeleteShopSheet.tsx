import { isSameShopName, LIMITS } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteShopMutation } from '../../api/shop';
import { useShop } from '../../hooks/use-shop';
import { RequestError } from '../auth/RequestError';
import { Button, Sheet, Text, TextField } from '../ui';

/** Stays open after the deletion, until the loss of access closes the shop. */
export function DeleteShopSheet(): ReactNode {
  const { t } = useTranslation();
  const { name } = useShop();
  const deletion = useDeleteShopMutation();
  const [typedName, setTypedName] = useState('');
  const deleteShop = (): void => deletion.mutate({ name: typedName });

  return (
    <Sheet
      title={t('account.deleteShop.title', { name })}
      footer={
        <Button
          variant="destructive"
          label={t('account.deleteShop.confirm')}
          isDisabled={!isSameShopName(typedName, name)}
          isLoading={deletion.isPending || deletion.isSuccess}
          requiresConnection
          onPress={deleteShop}
        />
      }
    >
      <Text color="textSecondary">{t('account.deleteShop.message')}</Text>
      <TextField
        kind="name"
        label={t('settings.profile.name')}
        hint={t('account.deleteShop.typeName', { name })}
        value={typedName}
        onChangeText={setTypedName}
        maxLength={LIMITS.nameLength}
        returnKeyType="done"
      />
      <RequestError error={deletion.error} onRetry={deleteShop} />
    </Sheet>
  );
}
