export const catalog = {
  refusals: {
    category_not_empty: 'Move or remove its items first.',
  },
} as const;
