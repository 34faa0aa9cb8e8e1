import { createPhoneInputSchema, nameSchema, type CustomerChoice } from '@chairday/domain';
import type { PortalContext, PortalRequest } from './portal-context';

export interface GuestField {
  text: string;
  hasError: boolean;
}

export interface GuestForm {
  name: GuestField;
  phone: GuestField;
  /** Null while a field is invalid. */
  guest: Extract<CustomerChoice, { kind: 'guest' }> | null;
}

export function parseGuestForm({ shop }: PortalContext, { form, isPost }: PortalRequest): GuestForm {
  const nameText = form.get('name') ?? '';
  const phoneText = form.get('phone') ?? '';
  const name = nameSchema.safeParse(nameText).data;
  const phone = createPhoneInputSchema(shop.country).safeParse(phoneText).data;
  return {
    name: { text: nameText, hasError: isPost && name === undefined },
    phone: { text: phoneText, hasError: isPost && phone === undefined },
    guest: name === undefined || phone === undefined ? null : { kind: 'guest', name, phone },
  };
}
