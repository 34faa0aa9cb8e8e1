export * from './day-payments';
export * from './operations';
export * from './sale';
export * from './suggestions';
