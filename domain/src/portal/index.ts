export * from './online-rules';
export * from './operations';
