export * from './callable-client';
export * from './inbox';
export * from './projects';
export * from './test-appointments';
export * from './test-documents';
export * from './test-shop';
export * from './test-values';
export * from './wait-until';
