export * from './member-alert';
export * from './message-rules';
export * from './message-text';
export * from './notification-log';
export * from './operations';
export * from './reminder-time';
