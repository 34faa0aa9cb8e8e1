export const portal = {
  access: {
    title: 'Personal booking link',
    disabledHint: 'Sends an SMS with a link to their visits',
    enabledHint: 'They can see their visits and rebook',
    needsPhone: 'Add a phone number first',
    invited: 'The link is on its way by SMS',
    revoked: 'Their link no longer works',
  },
  link: {
    title: 'Your booking page',
    hint: 'Customers scan this to book. Put it by the till or on the door.',
    showCode: 'Show QR code',
    code: 'QR code of your booking page',
    share: 'Share booking link',
    shareText: 'Book at {{shopName}}: {{url}}',
    copy: 'Copy link',
    copied: 'Link copied',
    preview: 'Preview',
    bookingOff: 'Online booking is off, so the page only shows your shop.',
  },
} as const;
