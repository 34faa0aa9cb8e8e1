export * from './sale';
