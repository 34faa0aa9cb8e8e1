import {
  addSuggestedServicesOperation,
  createAmountInputSchema,
  getSuggestedPrice,
  parseAmount,
  SUGGESTED_SERVICES,
  suggestedServiceKeySchema,
  type SuggestedServiceKey,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddSuggestedServicesMutation } from '../../api/catalog';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';
import { joinDetails } from '../../i18n/join-details';
import { FormTextField } from '../form/FormTextField';
import { Button, CheckRow, ListCard, Sheet, useCloseSheet } from '../ui';

export function SuggestedMenuSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatter();
  const { currency, language } = useShop();
  const close = useCloseSheet();
  const addServices = useAddSuggestedServicesMutation();
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(
    addSuggestedServicesOperation.request.extend({ haircut_price_minor: createAmountInputSchema(currency) }),
    { keys: suggestedServiceKeySchema.options, haircut_price_minor: '' },
  );
  const [keys, priceText] = watch(['keys', 'haircut_price_minor']);
  const haircutPriceMinor = parseAmount(priceText, currency);
  const submitForm = handleSubmit((request) => addServices.mutate(request, { onSuccess: close }));

  function renderService(key: SuggestedServiceKey): ReactNode {
    const { names, durationMin } = SUGGESTED_SERVICES[key];
    const price = haircutPriceMinor !== null && formatMoney(getSuggestedPrice(key, haircutPriceMinor));
    const otherKeys = keys.filter((otherKey) => otherKey !== key);
    return (
      <CheckRow
        key={key}
        title={names[language]}
        subtitle={joinDetails(formatDuration(durationMin), price)}
        value={keys.includes(key)}
        onChange={(isOn) => setValue('keys', isOn ? [...otherKeys, key] : otherKeys, { shouldDirty: true })}
      />
    );
  }

  return (
    <Sheet
      title={t('catalog.menu.title')}
      subtitle={t('catalog.menu.subtitle')}
      hasUnsavedChanges={formState.isDirty}
      toolbar={
        <FormTextField
          control={control}
          name="haircut_price_minor"
          kind="decimal"
          label={t('catalog.menu.haircutPrice')}
          hint={t('catalog.menu.haircutPriceHint')}
          suffix={currency}
        />
      }
      footer={
        <Button
          label={t('catalog.menu.add', { count: keys.length })}
          requiresConnection
          isDisabled={keys.length === 0}
          isLoading={addServices.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ListCard>{suggestedServiceKeySchema.options.map(renderService)}</ListCard>
    </Sheet>
  );
}
