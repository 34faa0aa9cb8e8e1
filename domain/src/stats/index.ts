export * from './daily-stats';
