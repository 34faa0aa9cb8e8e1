export * from './catalog';
export * from './catalog-search';
export * from './operations';
export * from './suggested-menu';
