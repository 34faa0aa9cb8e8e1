export * from '@chairday/backend/test/support';
export * from './render-app';
