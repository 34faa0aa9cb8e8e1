export * from './member';
export * from './operations';
export * from './sign-in';
