export const customers = {
  refusals: {
    file_too_large: 'This file is larger than 10 MB.',
  },
} as const;
