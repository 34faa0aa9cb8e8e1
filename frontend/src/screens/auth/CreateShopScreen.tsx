import { DEFAULT_OPENING_HOURS, newShopSchema, shopRegionSchema } from '@chairday/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createId } from '../../api/create-id';
import { useCreateShopMutation } from '../../api/user-shops';
import { StepHeading } from '../../components/auth/StepHeading';
import { FormTextField } from '../../components/form/FormTextField';
import { WeeklyHoursEditor } from '../../components/hours/WeeklyHoursEditor';
import { RegionCard } from '../../components/settings/RegionCard';
import { Button, Screen, Section, Text } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useZodForm } from '../../hooks/use-zod-form';
import { useLanguage } from '../../i18n/language-context';
import { suggestRegion } from '../../i18n/regions';
import type { OnboardingRoutes } from '../../navigation/onboarding-routes';

const formSchema = newShopSchema.pick({ name: true, opening_hours: true }).extend({ region: shopRegionSchema });

export function CreateShopScreen({ route }: NativeStackScreenProps<OnboardingRoutes, 'CreateShop'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const creation = useCreateShopMutation();
  const [requestId] = useState(createId);
  const [suggestedRegion] = useState(suggestRegion);
  const form = useZodForm(formSchema, { name: '', region: suggestedRegion, opening_hours: DEFAULT_OPENING_HOURS });
  const { control } = form;
  const weekStart = useWatch({ control, name: 'region.week_start' });
  useDiscardGuard(form.formState.isDirty);

  const submit = form.handleSubmit(({ region, ...fields }) =>
    creation.mutate({ ...fields, ...region, language, request_id: requestId }),
  );

  return (
    <Screen
      title={t('auth.create.screenTitle')}
      footer={<Button label={t('auth.create.submit')} isLoading={creation.isPending} onPress={() => void submit()} />}
    >
      {route.params.isFirstShop && <StepHeading title={t('auth.create.title')} message={t('auth.create.message')} />}
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label={t('settings.profile.name')}
        returnKeyType="done"
      />
      <Section title={t('settings.region.location')}>
        <Controller
          control={control}
          name="region"
          render={({ field }) => <RegionCard value={field.value} onChange={field.onChange} />}
        />
        <Text variant="secondary" color="textSecondary">
          {t('settings.region.unlockedHint')}
        </Text>
      </Section>
      <Section title={t('settings.tab.hours')}>
        <Controller
          control={control}
          name="opening_hours"
          render={({ field, fieldState }) => (
            <WeeklyHoursEditor
              value={field.value}
              onChange={field.onChange}
              weekStart={weekStart}
              error={fieldState.error?.message}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
