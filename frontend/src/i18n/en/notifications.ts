export const notifications = {
  refusals: {
    message_outdated: 'This message is out of date and was not sent.',
  },
} as const;
