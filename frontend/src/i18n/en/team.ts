export const team = {
  refusals: {
    worker_has_appointments: 'Move or cancel their upcoming appointments first.',
  },
} as const;
