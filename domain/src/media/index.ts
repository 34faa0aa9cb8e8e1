export * from './story-item';
