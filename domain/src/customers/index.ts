export * from './customer-search';
export * from './customer-summary';
export * from './customer';
export * from './phone';
export * from './customer-export';
export * from './customer-import';
export * from './customer-merge';
export * from './operations';
