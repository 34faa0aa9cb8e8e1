export * from './media-limits';
export * from './operations';
export * from './story-item';
