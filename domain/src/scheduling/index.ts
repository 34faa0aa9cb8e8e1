export * from './free-slots';
export * from './slot-violations';
export * from './time-block';
export * from './worker-days';
export * from './working-hours';
export * from './operations';
