export * from './worker';
export * from './operations';
