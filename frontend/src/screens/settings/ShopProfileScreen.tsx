import { SOCIAL_NETWORKS, type SocialNetwork } from '@chairday/domain';
import { useState, type ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateShopMutation } from '../../api/shop';
import { FormTextField } from '../../components/form/FormTextField';
import { SaveFooter } from '../../components/form/SaveFooter';
import { BannerField } from '../../components/media/BannerField';
import {
  createProfileSchema,
  toProfileInput,
  type ProfileInput,
  type ProfileValues,
} from '../../components/settings/profile-form';
import { pickChangedFields, useShopSaver } from '../../components/settings/use-shop-draft';
import { Card, Column, Icon, Screen, Section, type IconName } from '../../components/ui';
import { useShop } from '../../hooks/use-shop';
import { useZodForm } from '../../hooks/use-zod-form';

const LINK_ICONS: Record<SocialNetwork, IconName> = {
  instagram: 'logo-instagram',
  facebook: 'logo-facebook',
  tiktok: 'logo-tiktok',
  website: 'link-outline',
};

interface SectionProps {
  form: UseFormReturn<ProfileInput, unknown, ProfileValues>;
}

function DetailsSection({ form: { control, setFocus } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.profile.details')}>
      <Card>
        <Column gap="md">
          <FormTextField
            control={control}
            name="name"
            kind="name"
            label={t('settings.profile.name')}
            onNext={() => setFocus('about')}
          />
          <FormTextField
            control={control}
            name="about"
            kind="multiline"
            label={t('settings.profile.about')}
            hint={t('settings.profile.aboutHint')}
          />
          <FormTextField
            control={control}
            name="address"
            label={t('settings.profile.address')}
            autoComplete="street-address"
            onNext={() => setFocus('phone')}
          />
          <FormTextField
            control={control}
            name="phone"
            kind="phone"
            label={t('settings.profile.phone')}
            autoComplete="tel"
          />
        </Column>
      </Card>
    </Section>
  );
}

function LinksSection({ form: { control } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.profile.links')}>
      <Card>
        <Column gap="md">
          {SOCIAL_NETWORKS.map((network) => (
            <FormTextField
              key={network}
              control={control}
              name={`social.${network}`}
              kind="url"
              label={t(`settings.profile.${network}`)}
              placeholder={t(
                network === 'website' ? 'settings.profile.websitePlaceholder' : 'settings.profile.handlePlaceholder',
              )}
              returnKeyType="done"
              trailing={<Icon name={LINK_ICONS[network]} color="textSecondary" />}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}

export function ShopProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const [initialShop] = useState(useShop());
  const form = useZodForm(createProfileSchema(initialShop.country), toProfileInput(initialShop));
  const update = useUpdateShopMutation();
  const saveChanges = useShopSaver(update, form.formState.isDirty);
  const submit = form.handleSubmit((values) => saveChanges(pickChangedFields(values, initialShop)));

  return (
    <Screen
      title={t('settings.profile.title')}
      footer={<SaveFooter save={{ isLoading: update.isPending, onPress: () => void submit() }} />}
    >
      <Controller
        control={form.control}
        name="banner_url"
        render={({ field }) => <BannerField value={field.value} onChange={field.onChange} />}
      />
      <DetailsSection form={form} />
      <LinksSection form={form} />
    </Screen>
  );
}
