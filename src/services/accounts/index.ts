export * from './addresses';
export * from './magic-links';
export * from './passwords';
export * from './sessions';
export * from './users';
