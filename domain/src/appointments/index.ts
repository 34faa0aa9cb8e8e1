export * from './appointment-event';
export * from './appointment';
export * from './operations';
export * from './recurrence';
export * from './status';
export * from './team-slots';
export * from './worker-day-slots';
