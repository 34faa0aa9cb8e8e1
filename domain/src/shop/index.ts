export * from './opening-hours';
export * from './operations';
export * from './shop-name';
export * from './shop';
export * from './social-links';
