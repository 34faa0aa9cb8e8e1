import {
  createOptionalInputSchema,
  createPhoneInputSchema,
  createSocialLinkInputSchema,
  formatPhone,
  formatSocialLink,
  shopSettingsSchema,
  type Shop,
  type SocialNetwork,
} from '@chairday/domain';
import * as z from 'zod';

type ProfileTextField = 'name' | 'about' | 'address';
export type ProfileValues = Pick<Shop, ProfileTextField | 'banner_url' | 'phone' | 'social'>;
export type ProfileInput = Pick<Shop, ProfileTextField | 'banner_url'> & {
  phone: string;
  social: Record<SocialNetwork, string>;
};

export function createProfileSchema(country: string): z.ZodType<ProfileValues, ProfileInput> {
  return shopSettingsSchema.pick({ name: true, about: true, address: true, banner_url: true }).extend({
    phone: createOptionalInputSchema(createPhoneInputSchema(country)),
    social: z.object({
      instagram: createSocialLinkInputSchema('instagram'),
      facebook: createSocialLinkInputSchema('facebook'),
      tiktok: createSocialLinkInputSchema('tiktok'),
      website: createSocialLinkInputSchema('website'),
    }),
  });
}

export function toProfileInput({ name, about, address, banner_url, phone, social }: Shop): ProfileInput {
  function formatLink(network: SocialNetwork): string {
    const url = social[network];
    return url === null ? '' : formatSocialLink(network, url);
  }
  return {
    name,
    about,
    address,
    banner_url,
    phone: phone === null ? '' : formatPhone(phone),
    social: {
      instagram: formatLink('instagram'),
      facebook: formatLink('facebook'),
      tiktok: formatLink('tiktok'),
      website: formatLink('website'),
    },
  };
}
