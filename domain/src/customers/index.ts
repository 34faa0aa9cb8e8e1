export * from './customer-search';
export * from './customer-summary';
export * from './customer';
export * from './phone';
