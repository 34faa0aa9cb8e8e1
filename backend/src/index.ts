import './platform/global-options';

export * from './appointments';
export * from './auth';
export * from './catalog';
export * from './customers';
export * from './media';
export * from './members';
export * from './notifications';
export * from './portal';
export * from './sales';
export * from './scheduling';
export * from './shops';
export * from './team';
