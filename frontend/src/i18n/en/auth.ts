export const auth = {
  refusals: {
    code_invalid: 'That code is wrong or has expired.',
    code_locked: 'Too many wrong codes. Try again in 15 minutes.',
  },
} as const;
