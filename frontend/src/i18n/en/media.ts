export const media = {
  refusals: {
    storage_not_configured: 'Photo and video storage is not set up.',
  },
} as const;
