export * from './calendar-date';
export * from './clock-time';
export * from './interval';
export * from './time-formatter';
export * from './time-zone';
