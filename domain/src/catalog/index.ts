export * from './catalog';
export * from './operations';
export * from './suggested-menu';
